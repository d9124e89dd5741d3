/** Turns an SVG file into a component, as Metro does on the phone. */
module.exports = {
  process: (svgSource) => ({
    code: `
      const { createElement } = require('react')
      const { SvgXml } = require('react-native-svg')
      module.exports = (props) =>
        createElement(SvgXml, { xml: ${JSON.stringify(svgSource)}, ...props })
    `,
  }),
}
