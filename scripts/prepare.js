// npm runs this after every install, which must stay quick. Only an install from a git URL needs a build here,
// because it packs the clone without running `prepack`. npm sets this variable for that case alone.
if (process.env._PACOTE_NO_PREPARE_) await import('./build.js');
