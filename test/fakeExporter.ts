/** Records what it is given, and rejects while `shouldFail` is set. */
export function createFakeExporter() {
  const exporter = {
    files: [],
    messages: [],
    shouldFail: false,

    async exportCsv(name, write) {
      let text = '';
      await write(async part => {
        text += part;
      });
      record(exporter.files, { name, text });
    },

    shareText: async text => record(exporter.messages, text),
  };

  function record(list, entry) {
    if (exporter.shouldFail) {
      throw new Error('The share sheet failed');
    }
    list.push(entry);
  }

  return exporter;
}
