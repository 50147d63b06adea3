import fc from 'fast-check';
import { CatalogFileError } from './catalog-file.error';
import { parseCatalogFile } from './parse-catalog-file';
import { MAX_ROW_COUNT } from './read-table';

const parseText = text => parseCatalogFile(Buffer.from(text));
const parseLines = (...lines) => parseText(lines.join('\n'));
const parsePriceCents = (...prices) =>
  parseLines('product_id;name;price', ...prices.map((price, index) => `${index};Milk;${price}`)).rows.map(
    ({ offer }) => offer.priceCents,
  );

describe('parseCatalogFile', () => {
  it('reads every column', () => {
    const { rows } = parseLines(
      'product_id,name,brand,size,price,promo_price,promo_text,pricing_unit,category,aisle,origin,labels,image_url,available',
      '007,Brie,Dale,200 g,6.50,5.00,Save 1.50,each,Dairy,12,France,Contains milk | Vegetarian,https://shop.test/7.jpg,no',
    );

    expect(rows).toEqual([
      {
        details: {
          productId: '007',
          name: 'Brie',
          brand: 'Dale',
          size: '200 g',
          pricingUnit: 'each',
          category: 'Dairy',
          origin: 'France',
          labels: ['Contains milk', 'Vegetarian'],
          imageUrl: 'https://shop.test/7.jpg',
        },
        offer: { priceCents: 650, promoPriceCents: 500, promoText: 'Save 1.50', aisleLabel: '12', available: false },
      },
    ]);
  });

  it.each([
    ['semicolons and decimal commas', 'product_id;name;price\n1;Crème fraîche;3,50'],
    ['tabs', 'product_id\tname\tprice\n1\tCrème fraîche\t3.50'],
    ['a byte-order mark and CRLF', '\uFEFFproduct_id,name,price\r\n1,Crème fraîche,3.50\r\n'],
    ['another header case and order', 'Price ($), Product ID ,NAME\n3.50,1,Crème fraîche'],
    ['a title and blank rows', 'Weekly "fresh prices\n\nproduct_id,name,price\n,,\n\n1,Crème fraîche,3.50\n,,'],
    ['a separator line', 'sep=;\nproduct_id;name;price\n1;Crème fraîche;3,50'],
    ['a repeated header', 'product_id,name,price\n1,Crème fraîche,3.50\nproduct_id,name,price'],
    ['padded and quoted cells', 'product_id,name,price\n 1 , "Crème\u200B\nfraîche", 3.50'],
  ])('reads a file with %s', (_description, text) => {
    expect(parseText(text).rows).toMatchObject([
      { details: { productId: '1', name: 'Crème fraîche' }, offer: { priceCents: 350 } },
    ]);
  });

  it.each([
    ['$3.50', 350],
    ['NZ$ 3.5', 350],
    ['3,50 €', 350],
    ['EUR 3', 300],
    ['85p', 85],
    ['.99', 99],
    ['1,299.00', 129_900],
    ['1.299,00', 129_900],
    ['1 299,00', 129_900],
    ['0.125', 13],
    ['3.4949', 349],
  ])('reads the price %s as %i cents', (price, expectedCents) => {
    expect(parsePriceCents(price)).toEqual([expectedCents]);
  });

  it('reads three decimals by the separator of the other prices', () => {
    expect(parsePriceCents('1.005', '2.50')).toEqual([101, 250]);
    expect(parsePriceCents('1.005', '2,50')).toEqual([100_500, 250]);
  });

  it('reads any price that is written with two decimals', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 99_999_999 }),
        fc.constantFrom('en-US', 'de-DE', 'fr-FR'),
        (cents, locale) => {
          const price = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
          expect(parsePriceCents(price)).toEqual([cents]);
        },
      ),
      { seed: 1 },
    );
  });

  it('takes a product named "per kg" as sold by weight', () => {
    expect(parseLines('product_id,name,price', '1,Leeks Per Kg,4').rows[0].details.pricingUnit).toBe('kg');
  });

  it.each([
    ['2,Jam,free,', 'Row 4: price "free" is not an amount such as 3.50.'],
    ['2,Jam,-2,', 'Row 4: price "-2" is not an amount such as 3.50.'],
    ['2,Jam,1.250,', 'Row 4: price "1.250" could have a decimal or a thousands separator; write it with two decimals.'],
    ['2,Jam,99999999999,', 'Row 4: price "99999999999" is above the limit of 1000000.'],
    ['2,Jam,,', 'Row 4: price is missing.'],
    ['2,,3,', 'Row 4: name is missing.'],
    ['2,Jam,3,maybe', 'Row 4: available "maybe" is neither "true" nor "false".'],
    ['9.4E+12,Jam,3,', 'Row 4: product_id "9.4E+12" was shortened by a spreadsheet; format the column as text.'],
    ['1,Jam,3,', 'Row 4: product_id "1" is also in row 2, with other values.'],
    ['2,Jam,3,50,yes', 'Row 4: has more cells than the header; quote cells that contain the delimiter.'],
    ['2,"Jam,3,', 'Row 4: a quotation mark is not closed.'],
  ])('names the row and the cause for %s', (line, expectedMessage) => {
    expect(() => parseLines('product_id,name,price,available', '1,Milk,2,', '', line)).toThrow(expectedMessage);
  });

  it.each([
    ['', 'No header row with the columns product_id, name, price was found.'],
    ['product_id,name,cost\n1,Milk,2', 'Row 1: the header has no column price.'],
    ['product_id,name,price,Price\n1,Milk,2,3', 'Row 1: the header has the column price twice.'],
    ['product_id,name,price\n', 'The file has a header but no products.'],
  ])('rejects the file %j', (text, expectedMessage) => {
    expect(() => parseText(text)).toThrow(expectedMessage);
  });

  it('rejects another encoding and says how to save the file', () => {
    const content = Buffer.from('product_id,name,price\n1,Crème,2', 'latin1');

    expect(() => parseCatalogFile(content)).toThrow('Line 2 is not UTF-8 text. Save the file as "CSV UTF-8".');
  });

  it('rejects a file above the row limit', () => {
    expect(() => parseText(`product_id,name,price\n${'1,a,2\n'.repeat(MAX_ROW_COUNT + 1)}`)).toThrow(
      'the limit is 250000',
    );
  });

  it.each([
    ['1,Milk,0,', 'Row 2: price is zero, so the product is unavailable.'],
    ['1,Milk,2,3', 'Row 2: promo_price is not below price and was ignored.'],
    ['1,Milk,2.0049,', 'Row 2: price was rounded to the nearest cent.'],
    ['1,Milk,2,\n1,Milk,2,\n1,Milk,2,', 'Row 3 and 1 more: repeats an earlier row and was skipped.'],
  ])('warns of the change that it makes to %j', (lines, expectedWarning) => {
    expect(parseLines('product_id,name,price,promo_price', lines).warnings).toEqual([expectedWarning]);
  });

  it('warns of a column that it ignores', () => {
    expect(parseLines('product_id,name,price,lables', '1,Milk,2,x').warnings).toEqual([
      'The column "lables" is unknown and was ignored.',
    ]);
  });

  it('throws nothing but a CatalogFileError for arbitrary rows', () => {
    const body = fc.string({ unit: fc.constantFrom(...'1a,;."$ \n\r\0') });
    fc.assert(
      fc.property(body, text => {
        try {
          return parseLines('product_id,name,price', text).rows.length > 0;
        } catch (error) {
          return error instanceof CatalogFileError;
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
