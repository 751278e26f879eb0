import { MAX_PAGE_TEXT_LENGTH, type TextQuery } from '../pageMessage';
import { wrapInScope } from './scriptScope';
import { SAVED_RANGE } from './selectionScript';

/** What the user may have typed or chosen, and elements whose child text is not displayed. */
const UNREADABLE_SELECTOR =
  'input, textarea, select, datalist, output, [role=textbox], [role=searchbox], [role=combobox], [role=spinbutton], ' +
  '[contenteditable]:not([contenteditable=false]), ' +
  'script, style, noscript, iframe, object, canvas, audio, video, svg';

/** The parts of a site that surround its content. */
const NAVIGATION_SELECTOR =
  'nav, aside, dialog, button, search, [role=navigation], [role=complementary], [role=banner], [role=contentinfo], ' +
  '[role=dialog], [role=alertdialog], [role=search], [role=menu], [role=toolbar], [role=button]';

/** Defines `collectText(roots, { range, isExcluded })`, which returns the displayed, non-editable text of `roots`. */
const COLLECT_TEXT_SCRIPT = `
  function isHidden(element) {
    const style = getComputedStyle(element);
    if (style.display === 'none' || style.opacity === '0' || style.contentVisibility === 'hidden') return true;
    if (style.display === 'contents' || element.matches('html, body')) return false;
    const box = element.getBoundingClientRect();
    const isClipped = style.overflow !== 'visible' && (box.width <= 1 || box.height <= 1);
    const isPositioned = style.position === 'absolute' || style.position === 'fixed';
    const isOutsidePage = box.right + scrollX < 0 || box.bottom + scrollY < 0;
    return isClipped || (isPositioned && isOutsidePage);
  }

  function getParent(node) {
    return node.assignedSlot ?? node.parentElement ?? node.parentNode?.host;
  }

  function getDisplayedChildren(element) {
    if (element.matches('details:not([open])')) return element.querySelectorAll(':scope > summary');
    if (element.assignedNodes?.().length) return element.assignedNodes();
    return (element.shadowRoot ?? element).childNodes;
  }

  function isReadable(element) {
    return !element.matches('${UNREADABLE_SELECTOR}') && !element.isContentEditable && !isHidden(element);
  }

  function hasReadableAncestors(node) {
    const parent = getParent(node);
    if (!parent) return true;
    const isCollapsed = parent.matches('details:not([open])') && !node.matches?.('summary');
    return !isCollapsed && isReadable(parent) && hasReadableAncestors(parent);
  }

  function readTextNode(node, range) {
    const style = getComputedStyle(getParent(node));
    if (style.visibility !== 'visible' || style.fontSize === '0px' || style.webkitUserModify?.includes('write')) return '';
    const start = node === range?.startContainer ? range.startOffset : 0;
    const end = node === range?.endContainer ? range.endOffset : node.length;
    const text = node.data.slice(start, end);
    return style.whiteSpace.startsWith('pre') ? text : text.replace(/\\s+/g, ' ');
  }

  function collectText(roots, { range, isExcluded } = {}) {
    let text = '';

    function appendText(addition) {
      const isRedundantSpace = /^ (?! )/.test(addition) && text.slice(-1).trim() === '';
      text += isRedundantSpace ? addition.slice(1) : addition;
    }

    function appendSeparator(element) {
      const { display } = getComputedStyle(element);
      if (display === 'table-cell') appendText(' ');
      else if (element.matches('br') || !/^(inline|contents|ruby)/.test(display)) text = text.trim() + '\\n';
    }

    function visitNode(node) {
      if (text.trim().length > ${MAX_PAGE_TEXT_LENGTH} || (range && !range.intersectsNode(node))) return;
      if (node.nodeType === Node.TEXT_NODE) {
        appendText(readTextNode(node, range));
      } else if (node.nodeType === Node.ELEMENT_NODE && isReadable(node) && !isExcluded?.(node)) {
        appendSeparator(node);
        getDisplayedChildren(node).forEach(visitNode);
        appendSeparator(node);
      }
    }

    let previousRoot;
    for (const root of roots) {
      if (previousRoot?.contains(root) || !hasReadableAncestors(root)) continue;
      previousRoot = root;
      visitNode(root);
      text = text.trim() + '\\n';
    }
    return text.trim().slice(0, ${MAX_PAGE_TEXT_LENGTH + 1});
  }
`;

/** Defines `answerQuery(query)`, which returns a `TextReply` without its `requestId`. */
const ANSWER_QUERY_SCRIPT = `
  function isNavigation(element) {
    const isSiteHeaderOrFooter = element.matches('header, footer') && !element.closest('article, main, [role=main]');
    return isSiteHeaderOrFooter || element.matches('${NAVIGATION_SELECTOR}');
  }

  function readContent(selector) {
    return collectText(document.querySelectorAll(selector), { isExcluded: isNavigation });
  }

  function readSelection() {
    const selection = getSelection();
    const range = selection.isCollapsed ? ${SAVED_RANGE} : selection.getRangeAt(0);
    return range ? collectText([range.commonAncestorContainer], { range }) : '';
  }

  function answerQuery({ source, selector }) {
    if (source === 'main') return { type: 'textRead', text: readContent('main, [role=main]') || readContent('body') };
    if (source === 'selection') return { type: 'textRead', text: readSelection() };
    let elements;
    try {
      elements = document.querySelectorAll(selector);
    } catch {
      return { type: 'textFailed', failure: 'invalidSelector' };
    }
    if (elements.length === 0) return { type: 'textFailed', failure: 'noMatch' };
    return { type: 'textRead', text: collectText(elements) };
  }
`;

/** Returns the script that answers `query` with a `TextReply`. The selector enters it only as a JSON string. */
export function createReadTextScript(channelId: string, requestId: string, query: TextQuery): string {
  return wrapInScope(
    channelId,
    `${COLLECT_TEXT_SCRIPT}
    ${ANSWER_QUERY_SCRIPT}
    const request = ${JSON.stringify({ requestId, query })};
    sendMessage({ ...answerQuery(request.query), requestId: request.requestId });`,
  );
}
