import panels from '../../json/labPanels.json' with {type: 'json'};
import {ListScreen} from '../components/ListScreen.js';
import {TitleBar} from '../components/TitleBar.js';
import {AnalyteCard} from './AnalyteCard.js';
import {RangesHeader} from './RangesHeader.js';
import {useAnalytes} from './useAnalytes.js';

export function PanelScreen({route}) {
  const analytes = useAnalytes();
  const panel = panels.find(({id}) => id === route.params.panelId);

  return (
    <>
      <TitleBar title={panel.name} />
      <ListScreen
        gap={8}
        data={panel.analyteIds.map((id) => analytes[id])}
        renderItem={({item}) => <AnalyteCard analyte={item} />}
        ListHeaderComponent={RangesHeader}
      />
    </>
  );
}
