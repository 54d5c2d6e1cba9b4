import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { readCsv } from '../readCsv.js';

async function readRows(...chunks) {
  const rows = [];
  await readCsv(Readable.from(chunks), {
    fileName: 'points.csv',
    requiredColumns: ['name', 'lat'],
    loadRow: row => {
      rows.push(row);
      return undefined;
    },
  });
  return rows;
}

describe('readCsv', () => {
  it.each([
    ['a quoted comma', 'name,lat\n"Gare, quai",45.5\n'],
    ['a BOM and CRLF', '\uFEFFlat,name\r\n45.5,"Gare, quai"\r\n'],
    ['CR line endings', 'name,lat\r"Gare, quai",45.5\r'],
    ['semicolons and a decimal comma', 'name;lat\nGare, quai;45,5'],
    ['tabs', 'name\tlat\nGare, quai\t45.5'],
    ['a padded upper-case header', ' NAME , Lat \n"Gare, quai", 45.5'],
    ['empty rows', '\nname;lat\n\n;\nGare, quai;45.5\n ; \n'],
    ['a title row', 'Points de vente;\nname;lat\nGare, quai;45.5'],
    ['a trailing delimiter', 'name;lat\r\nGare, quai;45.5;\r\n'],
    ['an unknown column', 'note,name,lat\nx,"Gare, quai",45.5'],
  ])('reads a file with %s', async (_, text) => {
    const rows = await readRows(text);

    expect(rows.map(row => [row.get('name'), row.getNumber('lat')])).toEqual([
      ['Gare, quai', 45.5],
    ]);
  });

  it('reads rows and characters that span chunks', async () => {
    const bytes = Buffer.from(
      `lat,name\r\n${'45.5,"Grésy, été"\r\n'.repeat(30_000)}`,
    );
    const chunks = Array.from(
      { length: Math.ceil(bytes.length / 1009) },
      (_, index) => bytes.subarray(index * 1009, (index + 1) * 1009),
    );

    const rows = await readRows(...chunks);

    expect(rows.filter(row => row.get('name') === 'Grésy, été')).toHaveLength(
      30_000,
    );
  });

  it('numbers rows by their line in the file', async () => {
    const rows = await readRows('Title\nname,lat\nA,1\n\nB,2');

    expect(rows.map(row => row.lineNumber)).toEqual([3, 5]);
  });

  it.each(['', 'north', 'Infinity'])(
    'gives no number for "%s"',
    async value => {
      const [row] = await readRows(`name,lat\nA,${value}`);

      expect(row.getNumber('lat')).toBeNull();
    },
  );

  it('reads a header that has spaces for underscores', async () => {
    const [row] = await readRows('name,lat,Opening hours\nA,1,24/7');

    expect(row.get('opening_hours')).toBe('24/7');
  });

  it.each(['name,lat\nA,45,5', 'name,lat,lon,note,url\nA,45,5,5,9,,'])(
    'skips the row with an unquoted decimal comma in %j',
    async text => {
      expect(await readRows(text)).toEqual([]);
    },
  );

  it.each([
    'Lycée "Marlioz" nord',
    'Lycée "Marlioz"',
    '"Marlioz" nord',
    'Gare, quai "B"',
  ])('reads the quoted value %s with its bare quotes', async name => {
    const rows = await readRows(`name,lat\n"${name}",45.5\n"Plage",45.6`);

    expect(rows.map(row => row.get('name'))).toEqual([name, 'Plage']);
  });

  it('reads bare quotes in a later chunk, and numbers the rows after them', async () => {
    const rows = await readRows(
      `name,lat\n${'Gare,45.5\n'.repeat(10_000)}Pla`,
      'ge,45.6\n"Lycée "Marlioz"",45.7\nPort,45.8\n',
    );

    expect(
      rows.slice(-3).map(row => [row.lineNumber, row.get('name')]),
    ).toEqual([
      [10_002, 'Plage'],
      [10_003, 'Lycée "Marlioz"'],
      [10_004, 'Port'],
    ]);
  });

  it('reads a quoted line break that ends a chunk', async () => {
    const rows = await readRows(
      `name,lat\n${'Gare,45.5\n'.repeat(10_000)}"Plage\n`,
      'nord",45.6\n',
    );

    expect(rows).toHaveLength(10_001);
    expect(rows.at(-1).get('name')).toBe('Plage\nnord');
  });

  it('keeps escaped quotes at both ends of a value', async () => {
    const [row] = await readRows('name,lat\n"""A"" et ""B""",45.5');

    expect(row.get('name')).toBe('"A" et "B"');
  });

  it('names the line of a quote that a later row would close', async () => {
    await expect(readRows('name,lat\nA,1\n"B,2\n"C",3')).rejects.toThrow(
      'points.csv line 3: unbalanced double quote',
    );
  });

  it('names a missing column', async () => {
    await expect(readRows('name,latitude\nA,1')).rejects.toThrow(
      'points.csv: missing required column lat',
    );
  });

  it('names the line of an unclosed quote', async () => {
    await expect(readRows('name,lat\nA,1\n"B,2\nC,3')).rejects.toThrow(
      'points.csv line 3: unbalanced double quote',
    );
  });

  it.each(['name,lat\nGrésy,1', 'lat,name\n1,Café'])(
    'refuses %j in Latin-1',
    async text => {
      await expect(readRows(Buffer.from(text, 'latin1'))).rejects.toThrow(
        'points.csv: the text is not valid UTF-8',
      );
    },
  );
});
