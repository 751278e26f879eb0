import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { PageViewProps } from '../../../src/services/browser/PageView';
import { IframeNavigator } from './IframeNavigator';

const CONTAINER_STYLE = { position: 'absolute', inset: 0 } as const;

/** Stands in for the WebView. Only the sample sites run the app's scripts, and another site may refuse framing. */
export function IframePageView({ ref, ...props }: PageViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [iframeNavigator] = useState(() => new IframeNavigator(props, containerRef));
  iframeNavigator.props = props;
  useImperativeHandle(ref, () => iframeNavigator, [iframeNavigator]);
  useEffect(() => iframeNavigator.startSession(), [iframeNavigator]);
  return <div ref={containerRef} style={CONTAINER_STYLE} />;
}
