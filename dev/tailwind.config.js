const app = require('../mobile/tailwind.config');

module.exports = { ...app, content: [...app.content, `${__dirname}/{device,frame}/**/*.tsx`] };
