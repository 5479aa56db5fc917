import { onlineManager } from '@tanstack/react-query';
import { activity } from '@/lib/activity';
import { host } from './host';
import { remembered } from './remembered';
import { authoriseRequests } from './authorise-requests';
import { deliverPendingEnd, followOtherTab, restoreSession } from './session';

/** Once, as the app starts. */
export function startSessions(): void {
  authoriseRequests();
  host.onInput(activity.note);
  host.onOtherTabWrite((key) => void (key === remembered.key ? followOtherTab() : activity.load()));
  onlineManager.subscribe((isOnline) => void (isOnline && deliverPendingEnd()));
  void restoreSession();
}
