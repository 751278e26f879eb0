import { parseMatchPatterns, type ContentScript, type Extension } from './extension';
import { compileMatchPattern, compileUrlGlob } from './matchPattern';

/**
 * Runs in the page, once per document. A Content Security Policy can forbid `eval`, `<script>` and `<style>`, so the
 * code arrives as functions and the styles become constructed style sheets.
 */
const RUNNER_SOURCE = String.raw`function (contentScripts) {
  const marker = Symbol.for('peekmark.extensions');
  if (document[marker]) {
    return;
  }
  document[marker] = true;

  const { protocol, hostname, pathname, search, href } = location;
  const port = location.port || (protocol === 'https:' ? '443' : '80');
  const address = protocol + '//' + hostname.replace(/\.$/, '') + ':' + port + pathname + search;

  function matchesAny(sources, text) {
    return sources.some(source => new RegExp(source).test(text));
  }

  function matchesPage({ matches, excludeMatches, includeGlobs, excludeGlobs }) {
    const isIncluded = matchesAny(matches, address) && (includeGlobs.length === 0 || matchesAny(includeGlobs, href));
    return isIncluded && !matchesAny(excludeMatches, address) && !matchesAny(excludeGlobs, href);
  }

  function runIsolated(action) {
    try {
      action.call(window);
    } catch (error) {
      console.error(error);
    }
  }

  function addStyleSheet(text) {
    if (document.adoptedStyleSheets) {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(text);
      document.adoptedStyleSheets = [...document.adoptedStyleSheets, sheet];
    } else {
      // WebKit before iOS 16.4.
      document.documentElement.appendChild(document.createElement('style')).textContent = text;
    }
  }

  function scheduleScript(runAt, script) {
    const run = () => runIsolated(script);
    const start = runAt === 'document_idle' ? () => setTimeout(run) : run;
    if (runAt !== 'document_start' && document.readyState === 'loading') {
      document.addEventListener('DOMContentLoaded', start, { once: true });
    } else {
      start();
    }
  }

  for (const [options, script] of contentScripts) {
    runIsolated(() => {
      if (matchesPage(options)) {
        options.css.forEach(addStyleSheet);
        scheduleScript(options.runAt, script);
      }
    });
  }
}`;

/**
 * `js` is a complete program, as `inspectScript` has verified, so it can neither close the function around it nor
 * make the text after it invalid. Everything else is JSON.
 */
function serializeContentScript(script: ContentScript): string {
  const options = {
    matches: parseMatchPatterns(script.matches).map(compileMatchPattern),
    excludeMatches: parseMatchPatterns(script.excludeMatches).map(compileMatchPattern),
    includeGlobs: script.includeGlobs.map(compileUrlGlob),
    excludeGlobs: script.excludeGlobs.map(compileUrlGlob),
    runAt: script.runAt,
    css: script.css,
  };
  return `[${JSON.stringify(options)}, function () {\n${script.js}\n}]`;
}

/** Returns the statement that applies the enabled `extensions` to a page, or an empty string if none is enabled. */
export function buildExtensionScript(extensions: readonly Extension[]): string {
  const scripts = extensions.filter(extension => extension.isEnabled).flatMap(extension => extension.contentScripts);
  return scripts.length === 0 ? '' : `;(${RUNNER_SOURCE})([${scripts.map(serializeContentScript).join(',\n')}]);`;
}
