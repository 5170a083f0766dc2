import { parseInviteCode, parseInviteLink, parseServerAddress } from '@aile-panosu/core';
import { findServerProblem } from '../api/serverCheck';
import { isSafeAddress } from '../config/server';
import { translate } from '../locales/i18n';
import { writeChosenServer } from '../storage/storedSession';
import { useAccountStore } from '../store/accountStore';
import { useConnectionStore } from '../store/connectionStore';
import { dropInvitation, isInvitationFor, useInvitationStore } from '../store/invitationStore';
import { isHomeServer, serverAddress, useServerStore } from '../store/serverStore';

let latestChoice = 0;

/** Checks a typed or pasted address and makes it the app's server, or else gives the reason. */
export async function chooseServer(typed: string): Promise<string | null> {
  const address = parseServerAddress(typed);
  if (parseInviteCode(typed) && !/[.,/]/.test(typed))
    return translate('serverChoice.problem.isCode');
  if (address === null) return translate('serverChoice.problem.misshapen');
  if (!isSafeAddress(address)) return translate('serverChoice.problem.notHttps');

  const choice = (latestChoice += 1);
  const { code, server } = parseInviteLink(typed) ?? useInvitationStore.getState();
  const problem = await findServerProblem(address);
  const wasUnanswered = problem === 'name' || problem === 'unreachable';
  if (wasUnanswered && !useConnectionStore.getState().hasNetwork)
    return translate('failure.offline');
  if (problem) {
    const context = isHomeServer(address) ? 'home' : undefined;
    return translate(`serverChoice.problem.${problem}`, { context });
  }

  // A slow sign-in may have ended during the check, and its token belongs to the server before.
  if (choice !== latestChoice || useAccountStore.getState().token) return null;
  if (code && isInvitationFor(address, server))
    useInvitationStore.setState({ code, server: address });
  else dropInvitation();
  useServerStore.setState({ address, isChanging: false });
  await writeChosenServer(address);
  return null;
}

/** Ends the choice with no change, also where a check is still under way. */
export function keepServer(): void {
  latestChoice += 1;
  if (!isInvitationFor(serverAddress(), useInvitationStore.getState().server)) dropInvitation();
  useServerStore.setState({ isChanging: false });
}
