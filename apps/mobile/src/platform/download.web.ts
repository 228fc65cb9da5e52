/** The browser reads the text some time after the click, and does not say when it has. */
const KEEP_MS = 60_000;

/** Hands the text to the browser as a file to download. */
export function download(fileName: string, text: string, type: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
  setTimeout(() => {
    URL.revokeObjectURL(link.href);
  }, KEEP_MS);
}
