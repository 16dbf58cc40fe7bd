import {G, Image} from 'react-native-svg';

export function LevelPhoto({photo, view}) {
  return (
    <G transform={view.transform}>
      <Image href={photo.uri} width={photo.width} height={photo.height} />
    </G>
  );
}
