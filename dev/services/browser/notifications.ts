import { createEmitter } from '@/services/emitter';
import type { LocalNotification, Notifications } from '@/services/types';
import { fontFamilies, SCHEME_COLORS } from '@/theme';

const BANNER_DURATION_MS = 5000;
const { surfaceRaised, border, text } = SCHEME_COLORS.dark;
const BANNER_STYLE = `position: fixed; z-index: 10000; top: 8px; left: 8px; right: 8px; display: grid; gap: 2px;
  max-width: 420px; width: calc(100% - 16px); margin: auto; padding: 12px 16px; border: 1px solid ${border};
  border-radius: 18px; background: ${surfaceRaised}; color: ${text}; text-align: left; cursor: pointer`;

const openEvents = createEmitter<string>();
let visibleBanner: HTMLElement | undefined;

function createLine(content: string, fontFamily: string): HTMLElement {
  const line = document.createElement('span');
  line.textContent = content;
  line.style.font = `14px/20px ${fontFamily}, sans-serif`;
  return line;
}

function createBanner({ title, body, href }: LocalNotification): HTMLElement {
  const banner = document.createElement('button');
  banner.dataset.testid = 'notification-banner';
  banner.style.cssText = BANNER_STYLE;
  banner.append(createLine(title, fontFamilies.semibold), createLine(body, fontFamilies.regular));
  banner.onclick = () => {
    banner.remove();
    openEvents.emit(href);
  };
  return banner;
}

export const notifications: Notifications = {
  async show(notification) {
    visibleBanner?.remove();
    const banner = createBanner(notification);
    visibleBanner = document.body.appendChild(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  },
  dismissAll: async () => visibleBanner?.remove(),
  onOpen: openEvents.subscribe,
};
