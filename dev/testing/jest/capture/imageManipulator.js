const { readFile } = require('node:fs/promises');

const { writeCacheFile } = require('../../media/captureFiles');

async function readSource(source) {
  if (typeof source !== 'string') return source.data;
  if (source.startsWith('data:')) return Buffer.from(source.split(',')[1], 'base64');
  return readFile(source.replace('file://', ''));
}

/** Processes real pixels. Like the native module, it applies the EXIF orientation first. */
function manipulate(source) {
  const steps = [(image) => image.autoOrient()];
  const addStep = (step) => {
    steps.push(step);
    return context;
  };
  const context = {
    resize: (size) => addStep((image) => image.resize({ ...size, fit: 'fill' })),
    rotate: (degrees) => addStep((image) => image.rotate(degrees)),
    crop: ({ originX, originY, ...size }) =>
      addStep((image) => image.extract({ left: originX, top: originY, ...size })),
    release() {},
    async renderAsync() {
      // Loaded on first use, because most tests process no image.
      const sharp = require('sharp');
      let result = { data: await readSource(source) };
      for (const step of steps) {
        result = await step(sharp(result.data))
          .png({ compressionLevel: 1 })
          .toBuffer({ resolveWithObject: true });
      }
      const {
        data,
        info: { width, height },
      } = result;
      const saveAsync = async () => ({
        width,
        height,
        uri: writeCacheFile('jpg', await sharp(data).jpeg().toBuffer()),
      });
      return { data, width, height, saveAsync, release() {} };
    },
  };
  return context;
}

module.exports = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
