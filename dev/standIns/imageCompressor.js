import {nanoid} from 'nanoid';

/** Without `resizeImageBytes`, the output is a copy of the input. */
export function createImageCompressor({fileSystem, resizeImageBytes = async bytes => ({bytes})}) {
  const resizeRequests = [];
  return {
    async resizeImage(path, {maxEdgePixels}) {
      resizeRequests.push({path, maxEdgePixels});
      const {bytes} = await resizeImageBytes(await fileSystem.readBytes(path), maxEdgePixels);
      const outputPath = `${fileSystem.cacheDirectory}/${nanoid()}.jpg`;
      await fileSystem.writeBytes(outputPath, bytes);
      return outputPath;
    },

    // Test records.
    resizeRequests,
  };
}
