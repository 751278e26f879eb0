/** Valid JSON, because many sites parse every message that their window receives. */
const PAUSE_MESSAGE = JSON.stringify('{"peekmark":"pauseMedia"}');

/** Makes a frame pause its media, and its subframes' media, when `PAUSE_MEDIA_SCRIPT` runs. */
export const MEDIA_LISTENER_SCRIPT = `
  // No selector finds a player that is outside the document or in a shadow tree.
  const startedPlayers = new Set();
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    startedPlayers.forEach(player => player.paused && startedPlayers.delete(player));
    startedPlayers.add(this);
    return play.call(this);
  };

  function pauseMedia(root) {
    for (const element of root.querySelectorAll('*')) {
      if (element.matches('audio, video')) element.pause();
      if (element.shadowRoot) pauseMedia(element.shadowRoot);
      if (element.contentDocument) pauseMedia(element.contentDocument);
      else element.contentWindow?.postMessage(${PAUSE_MESSAGE}, '*');
    }
  }

  addEventListener('message', event => {
    if (event.data !== ${PAUSE_MESSAGE} || ![window, window.parent].includes(event.source)) return;
    startedPlayers.forEach(player => player.pause());
    pauseMedia(document);
  });
`;

export const PAUSE_MEDIA_SCRIPT = `window.postMessage(${PAUSE_MESSAGE}, '*'); true;`;

/** Closes the page's keyboard and its fullscreen video, both of which lie above the app's views. */
export const RELEASE_FOCUS_SCRIPT = `
  document.activeElement?.blur();
  if (document.fullscreenElement) document.exitFullscreen();
  document.querySelectorAll('video').forEach(video => video.webkitDisplayingFullscreen && video.webkitExitFullscreen());
  true;
`;
