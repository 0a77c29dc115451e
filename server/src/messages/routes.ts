import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import {
  listDispatchMessages,
  listDriverMessages,
  markReadByDispatch,
  sendDispatchMessage,
} from './queries.js';
import {
  dispatchMessageQuerySchema,
  dispatchMessageSchema,
  driverMessageQuerySchema,
  messageSchema,
  sendMessageRequestSchema,
} from './schemas.js';

export const messageRoutes = [
  defineRoute({
    method: 'get',
    path: '/messages',
    operationId: 'listOwnMessages',
    summary: "The caller's messages that are new or changed after a cursor, in cursor order",
    access: 'driver',
    query: driverMessageQuerySchema,
    response: z.array(messageSchema),
    handle: ({ withTransaction, caller, query }) =>
      withTransaction((transaction) => listDriverMessages(transaction, caller.userId, query)),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/messages',
    operationId: 'listMessages',
    summary: 'Messages in both directions, newest first',
    access: 'dispatcher',
    query: dispatchMessageQuerySchema,
    response: z.array(dispatchMessageSchema),
    handle: ({ withTransaction, query }) =>
      withTransaction((transaction) => listDispatchMessages(transaction, query)),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/messages',
    operationId: 'sendMessage',
    summary: "Send a message to a shift's driver",
    access: 'dispatcher',
    body: sendMessageRequestSchema,
    response: dispatchMessageSchema,
    handle: ({ withTransaction, body }) =>
      withTransaction((transaction) => sendDispatchMessage(transaction, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/messages/{id}/read',
    operationId: 'markMessageRead',
    summary: "Mark a driver's message as read",
    access: 'dispatcher',
    params: idParamsSchema,
    response: dispatchMessageSchema,
    handle: ({ withTransaction, params }) =>
      withTransaction((transaction) => markReadByDispatch(transaction, params.id)),
  }),
];
