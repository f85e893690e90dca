import { expect, test } from 'vitest';
import { matchRequest } from './guestRequests';

const songs = [
  ['love', 'September', 'Earth, Wind & Fire'],
  ['love', 'Love Shack', "The B-52's"],
  ['love', 'Chicken Fried', 'The Zac Brown Band'],
  ['love', 'Something', 'The Beatles'],
  ['love', '夜に駆ける', 'YOASOBI'],
  ['must', 'September', 'Earth, Wind & Fire'],
  ['must', 'Crazy in Love', 'Beyoncé'],
  ['must', 'Uptown Funk', 'Mark Ronson, Bruno Mars'],
  ['must', "Don't Stop Believin'", 'Journey'],
  ['dnp', 'Chicken Dance', ''],
  ['dnp', 'Y.M.C.A.', 'Village People'],
  ['dnp', 'Macarena', 'Los del Río'],
  ['dnp', 'Crazy', 'Gnarls Barkley'],
  ['dnp', 'Live and Let Die', 'Wings'],
  ['dnp', 'Yellow Submarine', 'The Beatles'],
  ['dnp', 'Anything by Nickelback', ''],
  ['dnp', '!!!', ''],
].map(([list, title, artist]) => ({ list, title, artist }));

test.each([
  ['chicken da', ['dnp Chicken Dance']],
  ['chikcen dnace', ['dnp Chicken Dance']],
  ['chickendance', ['dnp Chicken Dance']],
  ['can you play the chicken dance please', ['dnp Chicken Dance']],
  ['chiken dance by the emeralds', ['dnp Chicken Dance']],
  ['the chicken', ['dnp Chicken Dance', 'love Chicken Fried']],
  ['ymca', ['dnp Y.M.C.A.']],
  ['vilage peo', ['dnp Y.M.C.A.']],
  ['makarana', ['dnp Macarena']],
  ['photograph nickleback', ['dnp Anything by Nickelback']],
  ['!!!', ['dnp !!!']],
  ['crazy', ['dnp Crazy', 'must Crazy in Love']],
  ['crazy in love', ['must Crazy in Love']],
  ['love', ['must Crazy in Love', 'love Love Shack']],
  ['anything by BEYONCE', ['must Crazy in Love']],
  ['beatles', ['dnp Yellow Submarine', 'love Something']],
  ['something beatles', ['love Something']],
  ['earth wind and fire sept', ['must September']],
  ['up town funk', ['must Uptown Funk']],
  ['bruno', ['must Uptown Funk']],
  ['dont stop believing', ["must Don't Stop Believin'"]],
  ['夜に', ['love 夜に駆ける']],
  ['wonderwall', []],
  ['move', []],
  ['dance monkey', []],
  ['  ', []],
])('"%s" finds %j', (request, expected) => {
  expect(matchRequest(request, songs).map(({ list, title }) => `${list} ${title}`)).toEqual(expected);
});
