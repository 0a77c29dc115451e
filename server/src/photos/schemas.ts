import { z } from 'zod';
import { idSchema } from '../http/schemas.js';

export const photoIdsSchema = z.array(idSchema).max(6);

export const jpegSchema = z.instanceof(Buffer).meta({ type: 'string', format: 'binary' });
