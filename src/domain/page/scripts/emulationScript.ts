/** Makes `screen` and the layout viewport match the emulated size, which the page view itself already has. */
export function createEmulationScript({ width, height }: { width: number; height: number }): string {
  return `(() => {
    const sizes = ${JSON.stringify({ width, height, availWidth: width, availHeight: height })};
    for (const [name, value] of Object.entries(sizes)) {
      Object.defineProperty(screen, name, { value, configurable: true });
    }

    // The last viewport element wins. Without one, a mobile engine lays the page out 980 pixels wide.
    function appendViewport() {
      const viewport = Object.assign(document.createElement('meta'), { name: 'viewport', content: 'width=${width}' });
      document.documentElement.append(viewport);
    }
    if (document.readyState === 'loading') document.addEventListener('DOMContentLoaded', appendViewport);
    else appendViewport();
  })(); true;`;
}
