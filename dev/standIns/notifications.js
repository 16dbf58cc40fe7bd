import {SECOND_MS} from '../../common/time.js';
import {createMemoryNotifications} from './memoryNotifications.js';

const SHOWN_MS = 15 * SECOND_MS;
const BANNER_STYLE = `position: fixed; top: 8px; left: 8px; right: 8px; z-index: 1000; padding: 12px 16px; border: 0;
  border-radius: 16px; background: #333; color: #fff; font: 15px system-ui; text-align: left; white-space: pre-line`;

/** Rings as a banner over the page, for as long as the page is open. */
export function createPreviewNotifications({clock}) {
  const notifications = createMemoryNotifications({clock, onRing: showBanner});

  function showBanner(alarm) {
    const banner = document.createElement('button');
    banner.style.cssText = BANNER_STYLE;
    banner.textContent = `${alarm.title}\n${alarm.body}`;
    banner.onclick = () => {
      banner.remove();
      notifications.tap(alarm);
    };
    document.body.append(banner);
    setTimeout(() => banner.remove(), SHOWN_MS);
  }

  setInterval(notifications.rung, SECOND_MS);
  return notifications;
}
