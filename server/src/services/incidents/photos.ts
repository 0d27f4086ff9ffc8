import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { invalid } from '../../errors';
import type { Upload } from '../../base/files/files';
import { MOST_MEGAPIXELS } from '../../base/files/images';
import { IMAGE_TYPES } from '../../base/files/inspect';

const LONGEST_SIDE = 2048;

/** A stranger's photo, drawn anew: upright, of a bounded size, and without any metadata. */
export async function redrawPhoto({ path }: Upload, position: number): Promise<Buffer> {
  const refuse = (): never => {
    throw invalid({
      photos: `Photo ${position + 1} could not be read. Use JPEG, PNG or WebP photos of up to ${MOST_MEGAPIXELS} megapixels.`,
    });
  };
  const type = await fileTypeFromFile(path).catch(refuse);
  if (!IMAGE_TYPES.includes(type?.mime ?? '')) refuse();
  return sharp(path, { failOn: 'error', limitInputPixels: MOST_MEGAPIXELS * 1e6 })
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuse);
}
