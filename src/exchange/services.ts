export interface ExportFile {
  /** A single path segment. */
  fileName: string;
  mimeType: string;
  text: string;
}

export interface ExchangeServices {
  /** Opens the system's share sheet. Dismissing it is not an error. */
  shareFile(file: ExportFile): Promise<void>;
}
