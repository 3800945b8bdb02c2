import { appendFile, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { Exporter } from '../../application/ports/Exporter';
import { shareFile } from './outbox';

export const deviceExporter: Exporter = {
  async exportCsv(name, text) {
    await shareFile(name, 'text/csv', async path => {
      await writeFile(path, '', 'utf8');
      await text(part => appendFile(path, part, 'utf8'));
    });
  },

  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
