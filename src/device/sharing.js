import {Dirs, FileSystem} from 'react-native-file-access';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';

// In points. Only iOS reads the padding and the colour, and its page is grey without one.
const US_LETTER = {width: 612, height: 792, padding: 36, bgColor: '#ffffff'};

// Android can share a file from the cache folder, which is also where the PDF is written.
function shareFile(path, type) {
  return Share.open({url: `file://${path}`, type, failOnCancel: false});
}

/** Opens the phone's share sheet with a file. A `name` has no spaces and no extension. */
export function createSharing() {
  return {
    async shareText({name, extension, mimeType, text}) {
      const path = `${Dirs.CacheDir}/${name}.${extension}`;
      await FileSystem.writeFile(path, text);
      await shareFile(path, mimeType);
    },

    async sharePdf({name, html}) {
      const {filePath} = await generatePDF({html, fileName: name, ...US_LETTER});
      await shareFile(filePath, 'application/pdf');
    },
  };
}
