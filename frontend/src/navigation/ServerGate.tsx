import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { builtInAddress, isSafeAddress } from '../config/server';
import { ServerChoiceScreen } from '../screens/welcome/ServerChoiceScreen';
import { UnencryptedServerScreen } from '../screens/welcome/UnencryptedServerScreen';
import { useAccountStore } from '../store/accountStore';
import { useChildModeStore } from '../store/childModeStore';
import { dropInvitation, useInvitation } from '../store/invitationStore';
import { useServerStore } from '../store/serverStore';
import { showToast } from '../store/toastStore';

/** Holds the app back until it has a server. Another one is on offer only while nobody is signed in. */
export function ServerGate({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { address, isChanging } = useServerStore();
  const { otherServer } = useInvitation();
  const canChoose = useAccountStore(({ parent }) => parent === null && builtInAddress === null);
  const isChildMode = useChildModeStore(({ childId }) => childId !== null);

  useEffect(() => {
    if (!otherServer || canChoose || isChildMode) return;
    const refusal = builtInAddress ? 'serverChoice.fixed' : 'serverChoice.signedIn';
    showToast(t(refusal, { otherServer }), 'problem');
    dropInvitation();
  }, [otherServer, canChoose, isChildMode, t]);

  if (canChoose && (!isSafeAddress(address) || otherServer || isChanging))
    return <ServerChoiceScreen key={otherServer} offered={otherServer} />;
  return isSafeAddress(address) ? children : <UnencryptedServerScreen />;
}
