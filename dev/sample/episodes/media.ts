import { upload, type TestFile } from '../../testing/files';
import type { TestMember } from '../../testing/server';
import { daysAgo, episode } from '../episode';
import { landscape } from '../media/landscape';
import { pdf } from '../media/pdf';
import { tune } from '../media/tune';
import { video } from '../media/video';
import type { SampleGroup } from '../SampleGroup';

async function attach(
  sender: TestMember,
  ...files: (TestFile | Promise<TestFile>)[]
): Promise<{ attachmentIds: string[] }> {
  const uploads = await Promise.all(files.map(async (file) => upload(sender, await file)));
  return { attachmentIds: uploads.map(({ id }) => id) };
}

export async function shareTheEvening({ trips, people }: SampleGroup): Promise<void> {
  await trips.say('lena', 'From the roof', {
    ...(await attach(people.lena, landscape('From the roof.jpg', 'dusk'))),
    reactions: { '😍': ['maya', 'sam', 'ines'] },
  });
  const tickets = pdf('Train tickets.pdf', [
    'Elm Street to Pine Hollow',
    'Friday, 16:40, coach C',
    'Seven adults, return',
  ]);
  await trips.say('theo', '', await attach(people.theo, tickets));
  const song = tune([3, 7, 10, 15, 12, 10, 7, 8, 10, 5, 3], [1, 1, 2, 4, 1, 1, 3, 1, 2, 2, 5]);
  await trips.say('sam', '', await attach(people.sam, song));
}

export const mediaEpisodes = [
  episode(daysAgo(11, '10:15'), async ({ trips, people }) => {
    const photos = await attach(
      people.ines,
      landscape('Dunes.jpg', 'dunes'),
      landscape('Heather.jpg', 'heather', 'tall'),
      landscape('Valley.jpg', 'noon'),
    );
    await trips.say('ines', 'Three candidates for the spreadsheet', photos);
  }),

  episode(daysAgo(4, '08:05'), async ({ trips, people }) => {
    const photos = await attach(
      people.maya,
      landscape('Sunrise.jpg', 'dawn'),
      landscape('Northern lights.jpg', 'aurora', 'tall'),
    );
    await trips.say('maya', 'My cousin stayed there in March', photos);
    await trips.say('maya', '', await attach(people.maya, video('The ridge.mp4')));
  }),

  episode(daysAgo(1, '18:20'), shareTheEvening),
];
