import { normalizeText } from '@cavalletto/domain/common/search';
import { addDays } from '@cavalletto/domain/common/time';
import { buildProfile, type ProfileFields } from '@cavalletto/domain/people/profile';
import type { Profile, Role } from '@cavalletto/domain/people/types';

export const PROGRAMME_ID = 'pittura';
export const FEATURED_STUDENT_ID = 'giulia-ferri';
export const STAFF_ID = 'paola-rinaldi';

/** The first test logins: a student, a teacher, the office and a classmate. */
export const FEATURED_NAMES = ['Giulia Ferri', 'Elena Conti', 'Paola Rinaldi', 'Marco Bellini'];

const TEACHER_NAMES =
  'Elena Conti, Davide Marino, Chiara Lombardi, Stefano Galli, Irene Fabbri, Tommaso Serra, Helen Whitaker, Lorenzo Caruso';

const STUDENT_NAMES_BY_YEAR = [
  "Özge Şahin, Matteo Russo, Alice Bruno, Pietro Costa, Noemi Villa, Samuele Leone, Aurora Longo, Diego Gentile, Viola Martini, Elia Vitale, Greta Coppola, Nina Petrović, Filippo Parisi, Emma Sala, Omar Haddad, Bianca Farina, Leonardo Rizzi, Gaia Monti, Enea Cattaneo, Sofia D'Angelo",
  "Giulia Ferri, Marco Bellini, Yuxi Chen, Niccolò D'Amico, Sara Greco, Luca Neri, Anna Riva, Francesco Moretti, Beatrice Fontana, Andrea Barbieri, Martina Santoro, Jacopo Mariani, Camilla De Luca, Riccardo Ferrara, Elisa Testa, Shirin Karimi, Gabriele Grasso, Ludovica Pellegrini, Simone Palumbo, Marta Sanna, Edoardo Silvestri, Lucía Fernández, Michele Benedetti, Maria Vittoria Della Rovere Castiglioni",
  'Federica Orlando, Alessio Piras, Caterina Ruggiero, Giorgio Basile, Ilaria Donati, Haruka Sato, Daniele Sartori, Arianna Pagano, Emanuele Guerra, Silvia Battaglia, Cosimo Valentini, Rebecca Fiore, Ioana Popescu, Nicola Messina, Agnese Bellucci, Valerio Mazza',
];

function createProfile(
  fullName: string,
  role: Role,
  now: number,
  fields?: Partial<ProfileFields>,
): Profile {
  const id = normalizeText(fullName).replaceAll("'", '').replaceAll(' ', '-');
  const email = `${id.replaceAll('-', '.')}@accademia.example`;
  return buildProfile(
    { id, email, fullName, role, year: null, studentNumber: null, programmeId: null, ...fields },
    addDays(now, -500),
  );
}

export function createStaffProfile(now: number): Profile {
  return createProfile('Paola Rinaldi', 'staff', now);
}

export function createTeachers(now: number): Profile[] {
  return TEACHER_NAMES.split(', ').map((fullName) => createProfile(fullName, 'teacher', now));
}

export function createStudents(now: number): Profile[] {
  return STUDENT_NAMES_BY_YEAR.flatMap((names, yearIndex) =>
    names.split(', ').map((fullName, index) =>
      createProfile(fullName, 'student', now, {
        year: yearIndex + 1,
        studentNumber: `0${25 - yearIndex}${158 + index * 7}`,
        programmeId: PROGRAMME_ID,
      }),
    ),
  );
}
