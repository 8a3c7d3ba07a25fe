/** Turns `html` into a PDF named `title`: shared from a phone, and offered by a browser's print dialog. */
export type PrintDocument = (html: string, title: string) => Promise<void>;
