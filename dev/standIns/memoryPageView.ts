import { useEffect, useImperativeHandle, useState } from 'react';
import type { PageViewProps } from '../../src/services/browser/PageView';
import { MemoryView, type MemorySite } from './MemoryView';
import type { StandInViewProps } from './StandInView';

/** Returns a `PageView` that draws nothing and loads any URL from memory, with the controls that tests need. */
export function createMemoryPages() {
  const sitesByUrl = new Map<string, MemorySite>();
  const mountedViews = new Set<MemoryView>();
  const loadedUrls: string[] = [];

  function createView(props: StandInViewProps): MemoryView {
    return new MemoryView(props, { getSite: url => sitesByUrl.get(url) ?? {}, loadedUrls });
  }

  /** Starts the first load of `view`. Returns the function that unmounts it. */
  function mountView(view: MemoryView): () => void {
    mountedViews.add(view);
    view.loadUrl(view.props.initialUrl);
    return () => {
      view.stopLoading();
      mountedViews.delete(view);
    };
  }

  function PageView({ ref, ...props }: PageViewProps) {
    const [view] = useState(() => createView(props));
    view.props = props;
    useImperativeHandle(ref, () => view, [view]);
    useEffect(() => mountView(view), [view]);
    return null;
  }

  return {
    PageView,
    createView,
    mountView,
    /** The URL of every load that has started, oldest first. */
    loadedUrls,
    setSite(url: string, site: MemorySite): void {
      sitesByUrl.set(url, site);
    },
    listViewUrls: () => [...mountedViews].map(view => view.url),
    getView(url: string): MemoryView {
      const view = [...mountedViews].find(mountedView => mountedView.url === url);
      if (!view) {
        throw new Error(`No mounted page view has url ${url}`);
      }
      return view;
    },
  };
}

export type MemoryPages = ReturnType<typeof createMemoryPages>;
