import { saveModule } from './saveModule';
import { saveProgramme } from './saveProgramme';
import { saveRoom } from './saveRoom';
import { setArchived } from './setArchived';

export const moduleHandlers = { saveModule, saveProgramme, saveRoom, setArchived };
