import { getNextTimeStep, getPreviousTimeStep } from '../timeSteps';

it.each([
  ['08:12', '08:00', '08:15'],
  ['08:15', '08:00', '08:30'],
])(
  'steps from %s back to %s and on to %s',
  (time, expectedPrevious, expectedNext) => {
    const date = new Date(`2027-01-11T${time}:00Z`);

    expect(getPreviousTimeStep(date)).toEqual(
      new Date(`2027-01-11T${expectedPrevious}:00Z`),
    );
    expect(getNextTimeStep(date)).toEqual(
      new Date(`2027-01-11T${expectedNext}:00Z`),
    );
  },
);
