import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { buildLocation, buildPicture, buildPictures, getTimestamp } from '@trail-camera/test/app/factories';
import {
  expectNoTile,
  findTile,
  goOffline,
  pressByRole,
  renderGallery,
} from '@trail-camera/test/app/gallery';

const MINUTES_PER_DAY = 24 * 60;

const buildFoxAndBadger = (badgerOverrides = {}) => [
  buildPicture(),
  buildPicture({ speciesCodes: ['badger'], ...badgerOverrides }),
];

test('filters by species and shows the value in the chip', async () => {
  await renderGallery({ pictures: buildFoxAndBadger() });

  await pressByRole('button', 'Species');
  await pressByRole('checkbox', /^Badger/);
  await pressByRole('button', 'Show 1 picture');

  await expectNoTile('Fox');
  expect(screen.getByRole('button', { name: 'Badger' })).toBeOnTheScreen();
});

test('filters by location', async () => {
  const meadow = buildLocation({ id: randomUUID(), name: 'Meadow' });
  await renderGallery({
    locations: [buildLocation(), meadow],
    pictures: buildFoxAndBadger({ locationId: meadow.id }),
  });

  await pressByRole('button', 'Location');
  await pressByRole('checkbox', /^Meadow/);

  await expectNoTile('Fox');
  expect(await findTile('Badger')).toBeOnTheScreen();
});

test('filters by "Shared with me"', async () => {
  await renderGallery({ pictures: buildFoxAndBadger({ share: { senderName: 'Ben', note: null } }) });

  await pressByRole('checkbox', 'Shared with me');

  await expectNoTile('Fox');
  expect(await findTile('Badger')).toHaveAccessibleName(/shared by Ben/);
});

test('a range includes the whole of its last day', async () => {
  const capturedAt = getTimestamp(10 * MINUTES_PER_DAY);
  const { services } = await renderGallery({ pictures: buildFoxAndBadger({ capturedAt }) });

  await pressByRole('button', 'Date');
  await pressByRole('radio', 'Range…');
  await pressByRole('button', /^To \d/);
  await act(async () => services.dateTimePicker.pickValue(new Date(capturedAt)));

  await expectNoTile('Fox');
  expect(await findTile('Badger')).toBeOnTheScreen();
});

test('offers to reset a filter that matches nothing', async () => {
  await renderGallery({ pictures: [buildPicture()] });
  await pressByRole('checkbox', 'Favourites');

  await pressByRole('button', 'Reset filter');

  expect(await findTile('Fox')).toBeOnTheScreen();
});

test('caps the count at "99+"', async () => {
  await renderGallery({ pictures: buildPictures(120) });

  await pressByRole('button', 'Filter');

  expect(await screen.findByRole('button', { name: 'Show 99+ pictures' })).toBeOnTheScreen();
});

test('counts the cached pictures while offline', async () => {
  await goOffline(await renderGallery({ pictures: buildFoxAndBadger() }));

  await pressByRole('button', 'Filter');

  expect(await screen.findByRole('button', { name: 'Show 2 pictures' })).toBeOnTheScreen();
});

test('"Favourites" includes a star that is still queued', async () => {
  await goOffline(await renderGallery({ pictures: [buildPicture()] }));
  await pressByRole('button', 'Add to favourites');

  await pressByRole('checkbox', 'Favourites');

  expect(await findTile('Fox')).toBeOnTheScreen();
});
