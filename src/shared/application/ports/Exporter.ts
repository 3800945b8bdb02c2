/** Text written a part at a time, because years of it do not fit in memory. */
export type StreamedText = (
  append: (part: string) => Promise<void>,
) => Promise<void>;

/** The system share sheet. Calls reject on failure; cancelling is not one. */
export interface Exporter {
  exportCsv(name: string, text: StreamedText): Promise<void>;
  shareText(text: string): Promise<void>;
}
