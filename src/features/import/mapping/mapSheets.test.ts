import { encodeLines, mapLines, readSpreadsheet } from '@test/importFiles';

import { assignColumn, findMappingProblem, mapSheets } from './mapSheets';
import { readTextSheet } from '../readers/readSheets';
import { getHeadings } from '../readers/sheetMapping';

function guessHeadings(...lines) {
  const mapping = mapLines('spreadsheet', ...lines);
  const headings = getHeadings(mapping);
  return Object.fromEntries(
    Object.entries(mapping.columnIndexes).map(([field, index]) => [field, headings[index]]),
  );
}

const listRefIds = (...lines) => readSpreadsheet(...lines).entries.map((entry) => entry.refId);

describe('headings', () => {
  it.each([
    'Year;Pieces;Set #;RRP;Current value;Qty;Cost each;Bought on;Storage',
    'Jahr;Teile;Set-Nr.;UVP;Aktueller Wert;Stück;EK-Preis;Kaufdatum;Lagerort',
    'Jahr;Teile;Set-Nr.;UVP;Wert;St\uFFFDck;Kaufpreis;Gekauft am;Standort',
    'Jaar;Aantal steentjes;Setnummer;Adviesprijs;Waarde;Aantal;Aankoopprijs;Aankoopdatum;Locatie',
    "Année;Nb de pièces;Référence;Prix public;Cote;Qté;Prix d'achat;Date d'achat;Emplacement",
    'Año;Piezas;Nº de set;PVP;Valor actual;Cantidad;Precio de compra;Fecha de compra;Ubicación',
    'Anno;Pezzi;Codice;Prezzo di listino;Valore;Q.tà;Prezzo pagato;Data acquisto;Posizione',
    'År;Antal bitar;Setnr;Nypris;Värde;Antal;Inköpspris;Köpt;Plats',
    'Årgang;Klodser;Sæt nr.;Vejl. pris;Værdi;Antal;Købspris;Købsdato;Placering',
    'År;Brikker;Settnummer;Veil. pris;Verdi;Antall;Kjøpspris;Kjøpt dato;Plassering',
    'Vuosi;Osia;Setin numero;Ovh;Arvo;Määrä;Ostohinta;Ostopäivä;Sijainti',
  ])('are understood in %s', (header) => {
    const { entries } = readSpreadsheet(header, '2017;1969;21309;119,99;210;2;99,90;14.06.2019;A1');

    expect(entries).toMatchObject([
      {
        refId: '21309',
        quantity: 2,
        pricePaid: { cents: 9990 },
        purchaseDate: { dayFirst: '2019-06-14' },
        location: 'A1',
        ownValue: null,
        sale: null,
      },
    ]);
  });

  it.each([
    'RRP',
    'Retail price',
    'Retail cost',
    'List price',
    'Original price',
    'Current price',
    'Price new',
    'BrickLink price',
    'Value',
    'Cost per piece',
    'Cost new',
    'BrickLink cost',
    'Shipping cost',
    'Replacement cost',
    'Neupreis',
    'Verkaufspreis',
    'Prix conseillé',
  ])('never make "%s" the price paid', (heading) => {
    expect(guessHeadings(`Set,${heading}`, '10255,279.99').pricePaid).toBeUndefined();
  });

  it.each(['Paid', 'Discounted price'])('prefer "%s" to a plain "Price"', (heading) => {
    expect(guessHeadings(`Set,Price,${heading}`, '10255,279.99,200').pricePaid).toBe(heading);
  });

  it('prefer the price per copy to the total', () => {
    expect(guessHeadings('Set,Total cost,Unit cost', '10255,400,200').pricePaid).toBe('Unit cost');
  });

  it.each([
    ['2021-03-04', 'saleDate'],
    ['310.00', 'salePrice'],
    ['yes', 'soldQuantity'],
  ])('take "Sold" above %s as %s', (cellText, expectedField) => {
    expect(guessHeadings('Set,Sold', `10255,${cellText}`)[expectedField]).toBe('Sold');
  });

  it('do not take the year of a purchase for its price', () => {
    expect(guessHeadings('Set,Bought', '10255,2019').pricePaid).toBeUndefined();
  });

  it('do not take a count under "Bought" for a price', () => {
    expect(guessHeadings('Set,Bought,Price', '10255,1,200').pricePaid).toBe('Price');
  });

  it('do not take the shop for a location', () => {
    expect(guessHeadings('Set,Where bought', '10255,Amazon').location).toBeUndefined();
  });

  it('do not take retirement for ownership', () => {
    expect(guessHeadings('Set,Status', '10255,Retired', '10294,Available').status).toBeUndefined();
  });
});

describe('the set number column', () => {
  it('is found among years, piece counts and prices under unknown headings', () => {
    const refIds = listRefIds(
      'Év;Elemszám;Ár;Készlet',
      '2017;4002;89990;10255',
      '1989;909;124990;6285',
    );

    expect(refIds).toEqual(['10255', '6285']);
  });

  it('is found for four-digit sets', () => {
    expect(listRefIds('発売年,ピース数,品番', '1984,674,6080', '1994,1343,8880')).toEqual([
      '6080',
      '8880',
    ]);
  });

  it('may be headed "Part number"', () => {
    expect(listRefIds('Part number,Qty', '10255,1')).toEqual(['10255']);
  });

  it.each([
    ['Minifig number,Set number', 'sw0107,10123', 'sw0002,7144'],
    ['From set,Figure ID', '10123,sw0107', '10123,sw0002'],
  ])('holds the minifigure ids of a list headed %s', (...lines) => {
    expect(listRefIds(...lines)).toEqual(['sw0107', 'sw0002']);
  });

  it('holds the sets of a list that names one minifigure for each', () => {
    expect(listRefIds('Set,Minifig', '30602,sw0667', '30605,sw0716')).toEqual(['30602', '30605']);
  });

  it('is not a row counter', () => {
    expect(listRefIds('No.,Model', '1001,6080', '1002,6285', '1003,8880')).toEqual([
      '6080',
      '6285',
      '8880',
    ]);
  });

  it('is reported as missing in a list of names, years and piece counts', () => {
    const mapping = mapLines('spreadsheet', 'Name,Year,Pieces', 'Tree House,2019,3036');

    expect(findMappingProblem([mapping], 'spreadsheet')).toEqual({ code: 'noSetNumbers' });
  });
});

describe('the header row', () => {
  it('is found under a title and a summary', () => {
    const headings = guessHeadings(
      'LEGO 2024,,',
      'Pieces owned,10255,',
      'Set no,Name,Qty',
      '21318,Tree House,1',
    );

    expect(headings).toEqual({ number: 'Set no', name: 'Name', quantity: 'Qty' });
  });

  it('may be absent', () => {
    expect(listRefIds('75192', '10255')).toEqual(['75192', '10255']);
  });

  it('is not needed for a quantity, date and condition, but is for a price', () => {
    const { entries } = readSpreadsheet(
      '10255,2,240.00,2022-03-15,sealed',
      '21318,1,150.50,2022-11-02,built',
    );

    expect(entries[0]).toMatchObject({
      quantity: 2,
      purchaseDate: { dayFirst: '2022-03-15' },
      condition: 'sealed',
      pricePaid: null,
    });
  });
});

it.each([
  ['Minifig wishlist (2).csv', 'wanted'],
  ['christmas_wishlist.csv', 'wanted'],
  ['Our bricks - Sold.csv', 'sold'],
  ['Collection and wishlist.csv', 'owned'],
])('reads the unmarked rows of "%s" as %s', (fileName, expected) => {
  const sheet = readTextSheet(encodeLines('Set', '10255'));

  expect(mapSheets([sheet], 'spreadsheet', fileName)[0].defaultStatus).toBe(expected);
});

describe('assignColumn', () => {
  it('removes the column from the field that had it', () => {
    const mapping = mapLines('spreadsheet', 'Set,Price', '10255,300');

    expect(assignColumn(mapping, 'ownValue', 1).columnIndexes).toEqual({ number: 0, ownValue: 1 });
  });

  it("takes the basis of an amount from the new column's heading", () => {
    const mapping = mapLines('spreadsheet', 'Set,Price,Total', '10255,300,600');

    expect(assignColumn(mapping, 'pricePaid', 2).amountBases.pricePaid).toBe('total');
  });
});
