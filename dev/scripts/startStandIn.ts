import { ASSIGNED_DRIVER } from '../stack/logins';
import { AGENCY } from '../standInServer/fixedData';
import { startStandInServer } from '../standInServer/startStandInServer';
import { findMetroPorts, runMetroServers } from './runMetroServers';
import { runScript } from './runScript';
import { requireServerPort, SERVER_HOST } from './serverPort';

runScript(async () => {
  const port = await requireServerPort();
  const { serverUrl, stop } = await startStandInServer({ port, host: SERVER_HOST });
  await runMetroServers(await findMetroPorts(), {
    serverUrl,
    serverKind: 'stand_in',
    agency: AGENCY,
    driverLogins: [{ ...ASSIGNED_DRIVER, note: 'the only account' }],
    // The simulated bus reads the timetable with this login.
    dispatcherLogin: ASSIGNED_DRIVER,
  });
  await stop();
});
