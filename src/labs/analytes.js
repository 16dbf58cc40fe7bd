import bloodCount from '../../json/analytes/bloodCount.json' with {type: 'json'};
import bloodGas from '../../json/analytes/bloodGas.json' with {type: 'json'};
import cardiac from '../../json/analytes/cardiac.json' with {type: 'json'};
import chemistry from '../../json/analytes/chemistry.json' with {type: 'json'};
import coagulation from '../../json/analytes/coagulation.json' with {type: 'json'};
import drugLevels from '../../json/analytes/drugLevels.json' with {type: 'json'};
import ironAndInflammation from '../../json/analytes/ironAndInflammation.json' with {type: 'json'};
import lipids from '../../json/analytes/lipids.json' with {type: 'json'};
import liver from '../../json/analytes/liver.json' with {type: 'json'};
import thyroid from '../../json/analytes/thyroid.json' with {type: 'json'};

/**
 * The bundled analytes by id. Screens get them from useAnalytes.
 *
 * `units[0]` is the conventional unit, and each other unit is that one times `factor`, plus `offset`.
 * `ranges` and `critical` are lists of age bands. A band starts at `from` and stops short of `until` ("15d", "6m",
 * "18y"). Its limits are in the conventional unit unless it names another, and a null `source` means that it has none.
 */
export const BUNDLED_ANALYTES = Object.fromEntries(
  [chemistry, bloodCount, coagulation, bloodGas, cardiac, liver, thyroid, lipids, drugLevels, ironAndInflammation]
    .flat()
    .map((analyte) => [analyte.id, analyte]),
);
