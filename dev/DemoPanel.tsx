import { uniqBy } from 'es-toolkit';
import BedSingle from 'lucide-react-native/icons/bed-single';
import LogIn from 'lucide-react-native/icons/log-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '../src/components/common/ListRow';
import { ListSection } from '../src/components/common/ListSection';
import { signIn } from '../src/services/accounts/accounts';
import { getRoomUrl } from '../src/services/admin/rooms';
import { runWithErrorToast } from '../src/services/feedback/runWithErrorToast';
import { BUILT_IN_ROLES } from '../domain/model/staff';
import { DEMO_ADMIN, DEMO_HOSPITAL_CODE, DEMO_PASSWORD, DEMO_STAFF } from './seed/demoData';

const ACCOUNTS = uniqBy([...DEMO_STAFF, DEMO_ADMIN], ({ role }) => role);

/** Shown on the Welcome screen by the development entry only, and only in English. */
export function DemoPanel({ roomCode }: { roomCode: string }) {
  const { t } = useTranslation();
  const [pendingLogin, setPendingLogin] = useState<string | null>(null);

  async function signInAs(login: string) {
    setPendingLogin(login);
    const details = { hospitalCode: DEMO_HOSPITAL_CODE, login, password: DEMO_PASSWORD };
    await runWithErrorToast(() => signIn(details));
    setPendingLogin(null);
  }

  function getRoleLabel(role: string): string {
    const builtInRole = BUILT_IN_ROLES.find((name) => name === role);
    return builtInRole ? t(`role.${builtInRole}`) : role;
  }

  return (
    <ListSection
      title="Demo hospital"
      footnote="Open the bed, sign in here as Maria, then call from the bed’s tab."
    >
      <ListRow
        icon={BedSingle}
        title="Open a bed as a patient"
        onPress={() => void Linking.openURL(`${getRoomUrl({ roomCode })}?as=patient`)}
      />
      {ACCOUNTS.map(({ login, displayName, role }) => (
        <ListRow
          key={login}
          icon={LogIn}
          tone="success"
          title={displayName}
          value={login === pendingLogin ? 'Signing in…' : getRoleLabel(role)}
          disabled={pendingLogin !== null}
          onPress={() => void signInAs(login)}
        />
      ))}
    </ListSection>
  );
}
