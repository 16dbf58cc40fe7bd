import {SaxesParser} from 'saxes';

/** The root element, as {name, attributes, text, children}. Throws unless the XML is well formed. */
export function parseXml(xml) {
  const parser = new SaxesParser();
  const open = [{text: '', children: []}];
  const addText = (text) => {
    open.at(-1).text += text;
  };
  parser.on('opentag', ({name, attributes}) => {
    const element = {name: name.split(':').at(-1), attributes, text: '', children: []};
    open.at(-1).children.push(element);
    open.push(element);
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => open.pop());
  parser.on('error', (error) => {
    throw new Error(`it is not whole XML in UTF-8 (${error.message}). Give SPL labels, as DailyMed serves them.`);
  });
  parser.write(xml.trimStart()).close();
  return open[0].children[0];
}

/** The elements at a path of names, such as 'quantity/numerator'. */
export function findAll(element, path) {
  return path
    .split('/')
    .reduce(
      (parents, name) => parents.flatMap(({children}) => children.filter((child) => child.name === name)),
      [element],
    );
}

export function find(element, path) {
  return findAll(element, path)[0];
}

export function textAt(element, path) {
  return find(element, path)?.text.trim().replace(/\s+/g, ' ') ?? '';
}
