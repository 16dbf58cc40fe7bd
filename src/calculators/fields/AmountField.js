import {parseNumber} from '../../../common/typedNumber.js';
import {NumberField} from '../../components/NumberField.js';
import {useNumberError} from '../../components/useNumberError.js';

/** A number above zero, with its inline error. `refusal` is the error of a rule that looks at more than this field. */
export function AmountField({value, optional, refusal, ...props}) {
  const errorProps = useNumberError(value, refusal ?? parseNumber(value), !optional);
  return <NumberField value={value} {...errorProps} {...props} />;
}
