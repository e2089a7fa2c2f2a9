export default /* sql */ `
ALTER TYPE history_source ADD VALUE 'fitbod';
ALTER TYPE history_source ADD VALUE 'jefit';
ALTER TYPE history_source ADD VALUE 'stronglifts';
ALTER TYPE history_source ADD VALUE 'liftosaur';
ALTER TYPE history_source ADD VALUE 'repcount';
ALTER TYPE history_source ADD VALUE 'lyfta';
ALTER TYPE history_source ADD VALUE 'alphaProgression';
ALTER TYPE history_source ADD VALUE 'progression';

ALTER TABLE imports ADD COLUMN weigh_in_dates text[];
`;
