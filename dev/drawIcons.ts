import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import sharp from 'sharp';

const ICON = readFileSync('images/icon.svg', 'utf8');
const CROPPED = ICON.replace('viewBox="0 0 108 108"', 'viewBox="18 18 72 72"');
const hide = (svg: string, id: string) =>
  svg.replace(`id="${id}"`, 'display="none"');
const FOREGROUND = hide(ICON, 'ground');
const MARK = hide(FOREGROUND, 'neighbours');

const LAUNCH_MARK_POINTS = 216;
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ASSETS = 'ios/Lopin/Images.xcassets';

const draw = (svg: string, pixels: number) =>
  sharp(
    Buffer.from(
      svg.replace('<svg', `<svg width="${pixels}" height="${pixels}"`),
    ),
  );

const drawRounded = (pixels: number, radius: string) =>
  draw(CROPPED, pixels).composite([
    {
      input: Buffer.from(
        `<svg width="${pixels}" height="${pixels}"><rect width="100%" height="100%" rx="${radius}"/></svg>`,
      ),
      blend: 'dest-in',
    },
  ]);

const save = (image: ReturnType<typeof draw>, file: string) => {
  mkdirSync(dirname(file), {recursive: true});
  return image.png({compressionLevel: 9}).toFile(file);
};

const saveCatalogue = (set: string, images: object[]) =>
  writeFileSync(
    `${ASSETS}/${set}/Contents.json`,
    `${JSON.stringify({images, info: {author: 'xcode', version: 1}}, null, 2)}\n`,
  );

for (const [density, scale] of Object.entries(DENSITIES)) {
  const file = (name: string) =>
    `android/app/src/main/res/mipmap-${density}/${name}.png`;
  await save(drawRounded(48 * scale, '18%'), file('ic_launcher'));
  await save(drawRounded(48 * scale, '50%'), file('ic_launcher_round'));
  await save(draw(FOREGROUND, 108 * scale), file('ic_launcher_foreground'));
  await save(draw(MARK, LAUNCH_MARK_POINTS * scale), file('ic_launcher_mark'));
}

const appIcons = [
  ...[20, 29, 40, 60].flatMap(points =>
    [2, 3].map(scale => ({idiom: 'iphone', points, scale})),
  ),
  {idiom: 'ios-marketing', points: 1024, scale: 1},
].map(async ({idiom, points, scale}) => {
  const filename = `icon-${points}@${scale}x.png`;
  // The App Store refuses an icon with an alpha channel.
  await save(
    draw(CROPPED, points * scale).removeAlpha(),
    `${ASSETS}/AppIcon.appiconset/${filename}`,
  );
  return {filename, idiom, scale: `${scale}x`, size: `${points}x${points}`};
});
saveCatalogue('AppIcon.appiconset', await Promise.all(appIcons));

const launchMarks = [2, 3].map(async scale => {
  const filename = `mark@${scale}x.png`;
  await save(
    draw(MARK, LAUNCH_MARK_POINTS * scale),
    `${ASSETS}/LaunchMark.imageset/${filename}`,
  );
  return {filename, idiom: 'universal', scale: `${scale}x`};
});
saveCatalogue('LaunchMark.imageset', await Promise.all(launchMarks));
