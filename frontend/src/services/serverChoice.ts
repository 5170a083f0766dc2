import { parseInviteLink, parseServerAddress } from '@aile-panosu/core';
import { findServerProblem } from '../api/serverCheck';
import { isSafeAddress } from '../config/server';
import { translate } from '../locales/i18n';
import { writeChosenServer } from '../storage/storedSession';
import { useAccountStore } from '../store/accountStore';
import { useConnectionStore } from '../store/connectionStore';
import { dropInvitation, useInvitationStore, type InvitationState } from '../store/invitationStore';
import { isHomeServer, serverAddress, useServerStore } from '../store/serverStore';

let latestChoice = 0;

/** An invitation follows to the chosen server, unless it was for the one that the app leaves. */
function carryInvitation({ code, server }: InvitationState, address: string): void {
  const staysBehind = server !== null && server === serverAddress() && server !== address;
  if (code === null || staysBehind) dropInvitation();
  else useInvitationStore.setState({ code, server: address });
}

/** Checks a typed or pasted address and makes it the app's server, or else gives the reason. */
export async function chooseServer(typed: string): Promise<string | null> {
  const address = parseServerAddress(typed);
  if (address === null) return translate('serverChoice.problem.misshapen');
  if (!isSafeAddress(address)) return translate('serverChoice.problem.notHttps');

  const choice = (latestChoice += 1);
  const invitation = parseInviteLink(typed) ?? useInvitationStore.getState();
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
  carryInvitation(invitation, address);
  useServerStore.setState({ address, isChanging: false });
  await writeChosenServer(address);
  return null;
}

/** Ends the choice with no change, also where a check is still under way. */
export function keepServer(): void {
  latestChoice += 1;
  const { server } = useInvitationStore.getState();
  if (server !== null && server !== serverAddress()) dropInvitation();
  useServerStore.setState({ isChanging: false });
}
