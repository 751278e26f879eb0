import { MAX_PAGE_TITLE_LENGTH } from '../pageLoad';

const LONG_PRESS_MS = 500;
const TOUCH_SLOP_PX = 10;

/** Reports a long press, a Ctrl or Cmd click, or a middle click on an http or https link. */
export const BACKGROUND_LINK_SCRIPT = `
  let press = null;

  function findWebLink(event) {
    const link = event.isTrusted && event.composedPath().find(node => node.matches?.('a[href], area[href]'));
    return link && /^https?:$/.test(link.protocol) ? link : null;
  }

  function reportLink(link) {
    // On Android, both the timer and the contextmenu event detect one long press.
    if (press?.isReported) return;
    if (press) press.isReported = true;
    sendMessage({ type: 'backgroundLink', url: link.href, title: link.innerText.slice(0, ${MAX_PAGE_TITLE_LENGTH}) });
  }

  function interceptLink(event) {
    const link = findWebLink(event);
    if (!link) return;
    event.preventDefault();
    event.stopImmediatePropagation();
    reportLink(link);
  }

  function startPress(event) {
    clearTimeout(press?.timer);
    press = null;
    const link = event.touches.length === 1 && findWebLink(event);
    if (!link) return;
    // iOS sends no contextmenu event. It would show its link menu or select the link's text.
    link.style.webkitTouchCallout = 'none';
    const { webkitUserSelect } = link.style;
    link.style.webkitUserSelect = 'none';
    const { clientX, clientY } = event.touches[0];
    const timer = setTimeout(() => reportLink(link), ${LONG_PRESS_MS});
    press = { link, webkitUserSelect, clientX, clientY, timer };
  }

  function movePress({ touches: [touch] }) {
    if (press && Math.hypot(touch.clientX - press.clientX, touch.clientY - press.clientY) > ${TOUCH_SLOP_PX}) {
      clearTimeout(press.timer);
    }
  }

  function endPress(event) {
    if (!press) return;
    clearTimeout(press.timer);
    press.link.style.webkitUserSelect = press.webkitUserSelect;
    // Suppresses the click that would follow the link.
    if (press.isReported && event.cancelable) event.preventDefault();
    press = null;
  }

  addEventListener('contextmenu', interceptLink, true);
  addEventListener('click', event => (event.ctrlKey || event.metaKey) && interceptLink(event), true);
  addEventListener('auxclick', event => event.button === 1 && interceptLink(event), true);
  addEventListener('touchstart', startPress, { capture: true, passive: true });
  addEventListener('touchmove', movePress, { capture: true, passive: true });
  addEventListener('touchend', endPress, true);
  addEventListener('touchcancel', endPress, true);
`;
