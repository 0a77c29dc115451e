import type { PreviewConfig } from '../previewConfig';
import { PanelCard } from './parts';

export function LoginsCard({ logins }: { logins: PreviewConfig['driverLogins'] }) {
  return (
    <PanelCard title="Driver logins" icon="card-account-details-outline">
      <div className="logins">
        {logins.map(({ employeeId, password, name, note }) => (
          <div key={employeeId} title={name}>
            <code>{employeeId}</code>
            <code>{password}</code>
            <span className="secondary">{note}</span>
          </div>
        ))}
      </div>
    </PanelCard>
  );
}
