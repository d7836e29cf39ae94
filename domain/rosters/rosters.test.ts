import { CODES, planLines, planSource } from '../../test/support/rosterPlans';
import { createWorkbook } from '../../test/support/tables';
import { readTableFile } from '../tables/readTable';
import { findExceededLimit } from './rosterPlan';

describe('a grid', () => {
  test('takes its month from the title, and codes in any letter case', () => {
    const lines = ['Ward 5, February 2027', 'Name;1;2;3', 'Ana Sotó;D;;n', 'Ben Cole;AL;d'];
    expect(planLines(lines).shifts).toEqual([
      '2027-02-01 07:00–19:00 ana',
      '2027-02-02 07:00–19:00 ben',
      '2027-02-03 19:00–07:00 ana',
    ]);
  });

  test('finds a member whose name it writes without the title', () => {
    expect(planLines(['February 2027', 'Name;1', 'Lee Park;D']).shifts).toEqual([
      '2027-02-01 07:00–19:00 lee',
    ]);
  });

  test('asks once about each unknown code, and not about written times', () => {
    const lines = ['March 2027', 'Name;1;2;3', 'Ana Sotó;E;e;08:00-16:00', 'Ben Cole;E;off'];
    expect(planLines(lines)).toMatchObject({
      codeQuestions: [{ text: 'E' }, { text: 'off' }],
      shifts: null,
    });
  });

  test('asks for the month if no title names it', () => {
    expect(planLines(['Name;1;2', 'Ana Sotó;D;D'])).toMatchObject({
      monthQuestion: { month: null },
      shifts: null,
    });
  });

  test('that spans two months asks for the first, and continues in the next', () => {
    const lines = ['March 2027', 'Name;28;1', 'Ana Sotó;D;D'];
    expect(planLines(lines).shifts).toBeNull();
    expect(planLines(lines, { firstMonth: '2027-02' }).shifts).toEqual([
      '2027-02-28 07:00–19:00 ana',
      '2027-03-01 07:00–19:00 ana',
    ]);
  });

  test.each([
    ['Mon 1', 'Tue 2'],
    ['lun 1', 'mar 2'],
    ['1st Feb', '2nd Feb'],
    ['lun. 1 févr.', 'mar. 2 févr.'],
    ['2027-02-01', '2027-02-02'],
    ['1 февраля', '2 февраля'],
    ['2月1日', '2月2日'],
    ['١', '٢'],
  ])('reads the headings %s and %s', (first, second) => {
    const { slotsByDay } = planLines(['February 2027', `Name;${first};${second}`, 'Ana Sotó;D;D']);
    expect(Object.keys(slotsByDay ?? {})).toEqual(['2027-02-01', '2027-02-02']);
  });

  test('does not take "Week 1" for a date', () => {
    const lines = ['February 2027', 'Name;1;Week 1', 'Ana Sotó;D;36'];
    expect(planLines(lines)).toMatchObject({ ignoredColumns: [2], shifts: [expect.any(String)] });
  });

  test('leaves a date alone whose column is empty', () => {
    const { slotsByDay } = planLines(['February 2027', 'Name;1;2', 'Ana Sotó;AL']);
    expect(slotsByDay).toEqual({ '2027-02-01': [] });
  });

  test('reports a shift on a date that does not exist', () => {
    expect(planLines(['February 2027', 'Name;28;29;30', 'Ana Sotó;D;D']).problems).toMatchObject([
      { kind: 'invalidDate', value: '29' },
    ]);
  });

  test('applies a code that is merged across days to each of them', async () => {
    const bytes = await createWorkbook({
      Roster: [
        ['Name', '2027-02-01', '2027-02-02', '2027-02-03'],
        [{ value: 'Night team', columnSpan: 4 }],
        ['Ana Sotó', { value: 'N', columnSpan: 2 }],
      ],
    });
    expect(planSource(await readTableFile('roster.xlsx', bytes)).shifts).toEqual([
      '2027-02-01 19:00–07:00 ana',
      '2027-02-02 19:00–07:00 ana',
    ]);
  });

  test('stops at a second header, whose rows have other dates', () => {
    const lines = ['February 2027', 'Name;1;2', 'Ana Sotó;D', 'Name;8;9', 'Ben Cole;N;N'];
    expect(planLines(lines)).toMatchObject({
      problems: [{ kind: 'secondTable', rowNumber: 4 }],
      shifts: ['2027-02-01 07:00–19:00 ana'],
    });
  });

  test('stops at a second header with a label in the name column', () => {
    const lines = [
      'February 2027',
      'Name;1;2;3;4;5',
      'Ana Sotó;D',
      'Week 2;8;9;10;11;12',
      'Ana Sotó;N',
    ];
    expect(planLines(lines)).toMatchObject({
      problems: [{ kind: 'secondTable', rowNumber: 4 }],
      shifts: ['2027-02-01 07:00–19:00 ana'],
    });
  });

  test('stops at the next month, whose header has the same day numbers', () => {
    const july = ['July 2027', 'Name;1;2', 'Ana Sotó;D'];
    const august = ['August', 'Name;1;2', 'Ben Cole;N', 'Ana Sotó;N'];
    expect(planLines([...july, ...august])).toMatchObject({
      problems: [{ kind: 'secondTable', rowNumber: 6 }],
      shifts: ['2027-07-01 07:00–19:00 ana'],
    });
  });

  test('continues on the next page, which repeats the header for other people', () => {
    const lines = ['July 2027', 'Name;1;2', 'Ana Sotó;D', 'Name;1;2', 'Ben Cole;N'];
    expect(planLines(lines).shifts).toHaveLength(2);
  });
});

describe('a row for each shift', () => {
  const HEADER = 'Date;Start;End;Name;Ward';

  test('takes the date order from any date that proves it', () => {
    const lines = [HEADER, '01/04/2027;7.00;15.00;Ben Cole', '27/03/2027;19:00;7:00;Ana Sotó'];
    expect(planLines(lines).shifts).toEqual([
      '2027-03-27 19:00–07:00 ana',
      '2027-04-01 07:00–15:00 ben',
    ]);
  });

  test('asks for an order that no date proves', () => {
    const lines = [HEADER, '01/04/2027;07:00;19:00;Ben Cole'];
    expect(planLines(lines)).toMatchObject({ orderQuestion: { text: '01/04/2027' }, shifts: null });
    expect(planLines(lines, { order: 'monthFirst' }).shifts).toEqual([
      '2027-01-04 07:00–19:00 ben',
    ]);
  });

  test.each(['27 March 2027', 'Mar 27, 2027', '27-Mar-27', '20270327', '2027-03-27T00:00:00'])(
    'reads the date %s',
    (date) => {
      expect(planLines([HEADER, `${date};07:00;19:00;Ben Cole`]).shifts).toEqual([
        '2027-03-27 07:00–19:00 ben',
      ]);
    },
  );

  test('reads a night whose start and end have dates', () => {
    const lines = ['Name;Start;End', 'Ben Cole;27/03/2027 19:00;28/03/2027 07:00'];
    expect(planLines(lines).shifts).toEqual(['2027-03-27 19:00–07:00 ben']);
  });

  test.each(['2027-03-28 19:00', '2027-03-31 07:00'])(
    'reports the end %s, which is more than 24 hours after the start',
    (end) => {
      expect(planLines(['Name;Start;End', `Ben Cole;2027-03-27 07:00;${end}`])).toMatchObject({
        problems: [{ kind: 'tooLong', value: end }],
        entries: [],
      });
    },
  );

  test('can have a code in place of times', () => {
    expect(planLines(['Date;Name;Shift', '2027-03-27;Ben Cole;N']).shifts).toEqual([
      '2027-03-27 19:00–07:00 ben',
    ]);
  });

  describe('with both a shift name and times', () => {
    const planShift = (cells: string, codes = CODES) =>
      planLines(['Date;Name;Shift;Start;End', `2027-03-27;Ben Cole;${cells}`], { codes });

    test('has no shift if the name is known as leave', () => {
      expect(planShift('AL;09:00;17:00').shifts).toEqual([]);
    });

    test('lists the name with its times as the default answer', () => {
      expect(planShift('Study;09:00;17:00')).toMatchObject({
        codeQuestions: [{ text: 'Study 09:00–17:00' }],
        shifts: ['2027-03-27 09:00–17:00 ben'],
      });
    });

    test('prefers an answer to the times', () => {
      const codes = [{ code: 'study 09:00–17:00', times: null }];
      expect(planShift('Study;09:00;17:00', codes).shifts).toEqual([]);
    });
  });

  test('imports only the rows of the chosen department', () => {
    const lines = [
      HEADER,
      '2027-03-27;7:00;19:00;Ben Cole;WARD 5',
      '2027-03-28;7:00;19:00;Eve;Ward 6',
    ];
    expect(planLines(lines).shifts).toEqual(['2027-03-27 07:00–19:00 ben']);
  });

  test('asks before it imports the rows of another department', () => {
    expect(planLines([HEADER, '2027-03-27;7:00;19:00;Ben Cole;W5'])).toMatchObject({
      departmentQuestion: { names: ['W5'], name: undefined },
      shifts: null,
    });
  });

  test.each([
    ['31/02/2027;07:00;19:00;Ben Cole', 'invalidDate'],
    ['2027-03-27;07:00;;Ben Cole', 'noTimes'],
    ['2027-03-27;07:00;19:00', 'noName'],
  ])('reports %s', (line, kind) => {
    expect(planLines([HEADER, line]).problems).toMatchObject([{ rowNumber: 2, kind }]);
  });

  test('reads the date and time cells of a workbook', async () => {
    const createTime = (hour: number) => ({ value: hour / 24, type: Number, format: 'hh:mm' });
    const date = { value: new Date('2027-04-01'), type: Date, format: 'dd/mm/yyyy' };
    const bytes = await createWorkbook({
      Roster: [HEADER.split(';'), [date, createTime(19), createTime(7), 'Ben Cole']],
    });
    expect(planSource(await readTableFile('roster.xlsx', bytes)).shifts).toEqual([
      '2027-04-01 19:00–07:00 ben',
    ]);
  });
});

describe('names', () => {
  const planNames = (names: string[], staffIds = new Map()) =>
    planLines(['Name;2027-02-01', ...names.map((name) => `${name};D`)], { staffIds });

  test.each(['SOTO, Ana', 'asoto'])('%s is matched without a question', (name) => {
    expect(planNames([name]).shifts).toEqual(['2027-02-01 07:00–19:00 ana']);
  });

  test('a partial name is asked about', () => {
    expect(planNames(['Ben'])).toMatchObject({ nameQuestions: [{ name: 'Ben' }], shifts: null });
  });

  test('each row of namesakes gets its own answer', () => {
    const names = ['Maria Garcia', 'Maria Garcia'];
    const keys = planNames(names).nameQuestions.map(({ key }) => key);
    const staffIds = new Map([
      [keys[0], null],
      [keys[1], 'maria2'],
    ]);
    expect(planNames(names, staffIds).shifts).toEqual(['2027-02-01 07:00–19:00 maria2']);
  });
});

test('a mistyped year exceeds the limit of days', () => {
  expect(findExceededLimit({ '2027-02-01': [], '2072-02-02': [] })).toBe('tooManyDays');
});
