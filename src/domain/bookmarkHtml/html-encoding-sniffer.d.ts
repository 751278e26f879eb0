declare module 'html-encoding-sniffer' {
  /** Returns the name of the encoding that the byte order mark or a `<meta>` tag of `bytes` declares. */
  export default function sniffHtmlEncoding(bytes: Uint8Array, options?: { defaultEncoding?: string }): string;
}
