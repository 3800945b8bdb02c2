import type { Exporter } from '../../src/shared/application/ports/Exporter';

export function download(name: string, blob: Blob): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A download stands in for the share sheet. */
export const browserExporter: Exporter = {
  async exportCsv(name, text) {
    const parts: Blob[] = [];
    await text(async part => {
      parts.push(new Blob([part]));
    });
    download(name, new Blob(parts, { type: 'text/csv' }));
  },

  shareText: async text =>
    download('targets.txt', new Blob([text], { type: 'text/plain' })),
};
