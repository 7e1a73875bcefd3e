import './defineNavigatorFields';

import { MathJaxTexFont } from '@mathjax/mathjax-tex-font/js/svg.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { MmlFactory } from '@mathjax/src/js/core/MmlTree/MmlFactory.js';
import { TEXCLASS } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { HTMLDocument } from '@mathjax/src/js/handlers/html/HTMLDocument.js';
import { HTMLMathItem } from '@mathjax/src/js/handlers/html/HTMLMathItem.js';
import { SVG } from '@mathjax/src/js/output/svg.js';

const TEX_CLASSES = {
  ordinary: TEXCLASS.ORD,
  prefix: TEXCLASS.OP,
  binary: TEXCLASS.BIN,
  relation: TEXCLASS.REL,
  open: TEXCLASS.OPEN,
  close: TEXCLASS.CLOSE,
  punctuation: TEXCLASS.PUNCT,
};

// TeX's second-level scripts, at half size, are illegible on a phone.
const MIN_SCRIPT_SIZE = '0.6em';

/** Skips the outer svg element, and hands over the measured nodes, which MathJax discards after each formula. */
class MeasuringSvgOutput extends SVG {
  processMath(rootWrapper, container) {
    rootWrapper.toSVG([container]);
    Object.assign(this.math.outputData, { rootWrapper, wrappers: this.nodeMap });
  }
}

const adaptor = liteAdaptor();
const nodeFactory = new MmlFactory();
const output = new MeasuringSvgOutput({ fontData: MathJaxTexFont, fontCache: 'none', linebreaks: { inline: false } });
const mathDocument = new HTMLDocument(adaptor.createDocument(), adaptor, { OutputJax: output });

function createMathMlNode(node, markedNodes) {
  const children =
    node.text === undefined
      ? (node.children ?? []).map((child) => createMathMlNode(child, markedNodes))
      : [nodeFactory.create('text').setText(node.text)];
  const mathMlNode = nodeFactory.create(node.kind, node.attributes, children);
  if (node.spacing) {
    mathMlNode.texClass = TEX_CLASSES[node.spacing];
    mathMlNode.setProperty('texClass', mathMlNode.texClass);
  }
  if (node.id !== undefined || node.role) markedNodes.push({ node, mathMlNode });
  return mathMlNode;
}

/**
 * Runs MathJax on tree. Returns the SVG element of the formula, its size in em, and a map from the element of each
 * node that has an id or a role to { id, role, size }.
 */
export function renderSvg(tree, { isDisplay, isCramped }) {
  const markedNodes = [];
  const item = new HTMLMathItem('', null, isDisplay);
  item.setMetrics(16, 8, 1e6, 1);
  const attributes = { display: isDisplay ? 'block' : 'inline', scriptminsize: MIN_SCRIPT_SIZE };
  item.root = nodeFactory.create('math', attributes, [createMathMlNode(tree, markedNodes)]);
  item.root.setInheritedAttributes({}, isDisplay, 0, isCramped);
  output.typeset(item, mathDocument);

  const { rootWrapper, wrappers } = item.outputData;
  const marks = new Map();
  for (const { node, mathMlNode } of markedNodes) {
    const wrapper = wrappers.get(mathMlNode);
    marks.set(wrapper.dom[0], { id: node.id, role: node.role, size: wrapper.getOuterBBox() });
  }
  return { element: rootWrapper.dom[0], size: rootWrapper.getOuterBBox(), marks };
}
