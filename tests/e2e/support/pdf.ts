import { extractText } from 'unpdf';

/** Returns the text of all pages, with each run of white space as one space. */
export async function readPdfText(pdf: Uint8Array): Promise<string> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.join(' ').replace(/\s+/g, ' ');
}
