import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from '../common/limits';

export const MAX_IMPORT_MEGABYTES = MAX_IMPORT_BYTE_COUNT / 1024 / 1024;

const en = {
  tooLarge: `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller files.`,
  tooManyRows: `The file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} rows. Split it into smaller files.`,
  workbookTooLarge: `Once opened, this workbook is past the limit of ${MAX_IMPORT_MEGABYTES} MB and ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} rows. Copy only the rows to import into a new file.`,
  notUtf8:
    'This file is neither UTF-8 text nor an .xlsx workbook. Open it in your spreadsheet, choose Save As, and pick “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
  unreadableWorkbook:
    'This workbook is damaged or has a password. Save it again as .xlsx without a password, or as “CSV UTF-8”.',
  noRows: 'The file has no rows to import.',
  unclosedQuote: (rowNumber: number) =>
    `Row ${rowNumber} has a misplaced quotation mark (") that hides where its cell ends. Remove it and choose the file again.`,
  missingColumn: (headers: string[]) =>
    `No column is headed “${headers.join('” or “')}”. Add a header row, or start from the template.`,
  ambiguousColumns: (headers: string[]) =>
    `The columns “${headers.join('” and “')}” mean the same thing. Delete or rename one of them.`,
  ambiguousSheets: (sheetNames: string[]) =>
    `The sheets “${sheetNames.join('” and “')}” could each be the one to import. Save each as a file of its own.`,
  hiddenZeros: (rowNumber: number, cellText: string) =>
    `The student number ${cellText} in row ${rowNumber} may have leading zeros that the workbook shows but does not store. Save it as “CSV UTF-8”, which keeps them.`,
  monthFirstDates: (rowNumber: number, cellText: string) =>
    `The date ${cellText} in row ${rowNumber} has the month first, so the others could be misread. Write every date as day/month/year.`,
};

const it: typeof en = {
  tooLarge: `Il file supera ${MAX_IMPORT_MEGABYTES} MB. Dividilo in file più piccoli.`,
  tooManyRows: `Il file ha più di ${MAX_IMPORT_ROW_COUNT.toLocaleString('it')} righe. Dividilo in file più piccoli.`,
  workbookTooLarge: `Una volta aperta, questa cartella di lavoro supera il limite di ${MAX_IMPORT_MEGABYTES} MB e ${MAX_IMPORT_ROW_COUNT.toLocaleString('it')} righe. Copia in un nuovo file solo le righe da importare.`,
  notUtf8:
    'Questo file non è un testo UTF-8 né una cartella di lavoro .xlsx. Aprilo nel foglio di calcolo, scegli Salva con nome e poi “CSV UTF-8” o “Cartella di lavoro di Excel (.xlsx)”.',
  unreadableWorkbook:
    'Questa cartella di lavoro è danneggiata o ha una password. Salvala di nuovo come .xlsx senza password, oppure come “CSV UTF-8”.',
  noRows: 'Il file non ha righe da importare.',
  unclosedQuote: (rowNumber) =>
    `Nella riga ${rowNumber} le virgolette (") fuori posto non fanno capire dove finisce la cella. Toglile e scegli di nuovo il file.`,
  missingColumn: (headers) =>
    `Nessuna colonna si intitola “${headers.join('” o “')}”. Aggiungi la riga di intestazione, oppure parti dal modello.`,
  ambiguousColumns: (headers) =>
    `Le colonne “${headers.join('” e “')}” indicano lo stesso dato. Eliminane o rinominane una.`,
  ambiguousSheets: (sheetNames) =>
    `I fogli “${sheetNames.join('” e “')}” sono tutti importabili. Salva ciascuno in un file a parte.`,
  hiddenZeros: (rowNumber, cellText) =>
    `La matricola ${cellText} della riga ${rowNumber} potrebbe avere zeri iniziali che il foglio mostra ma non memorizza. Salvalo come “CSV UTF-8”, che li conserva.`,
  monthFirstDates: (rowNumber, cellText) =>
    `La data ${cellText} della riga ${rowNumber} ha prima il mese, quindi le altre potrebbero essere lette male. Scrivi tutte le date come giorno/mese/anno.`,
};

/** Causes for refusing a whole file. */
export const fileMessages = { en, it };
