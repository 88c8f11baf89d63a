const en = {
  invalidCode: 'Use letters, digits and . / - _ only, without spaces.',
  duplicateCode: (code: string, moduleTitle: string) =>
    `The code ${code} already belongs to ${moduleTitle}.`,
  duplicateName: (name: string) => `${name} already exists.`,
  duplicateArchivedName: (name: string) => `${name} is in the archive. Restore it instead.`,
  inactiveTeacher: 'Choose a teacher whose account is active.',
  prerequisiteCycle: (moduleTitles: string[]) =>
    `These modules would require each other: ${moduleTitles.join(' → ')}.`,
};

const it: typeof en = {
  invalidCode: 'Usa solo lettere, cifre e . / - _, senza spazi.',
  duplicateCode: (code, moduleTitle) => `Il codice ${code} è già assegnato a ${moduleTitle}.`,
  duplicateName: (name) => `${name} esiste già.`,
  duplicateArchivedName: (name) => `${name} è in archivio. Ripristina la voce esistente.`,
  inactiveTeacher: 'Scegli un docente con un account attivo.',
  prerequisiteCycle: (moduleTitles) =>
    `Questi corsi sarebbero propedeutici l’uno all’altro: ${moduleTitles.join(' → ')}.`,
};

export const moduleMessages = { en, it };
