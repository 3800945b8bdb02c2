import type { Exporter } from '../../src/shared/application/ports/Exporter';

export function download(name: string, blob: Blob): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A download stands in for the share sheet. */
export const browserExporter: Exporter = {
  async exportCsv(name, text) {
    // Joining thousands of parts at the end would hold the screen up.
    const { readable, writable } = new TextEncoderStream();
    const file = new Response(readable, {
      headers: { 'content-type': 'text/csv' },
    }).blob();
    const writer = writable.getWriter();
    await text(part => writer.write(part)).finally(() => writer.close());
    download(name, await file);
  },

  shareText: async text =>
    download('targets.txt', new Blob([text], { type: 'text/plain' })),
};
