/** Checks the syntax of native/, and the projects that `expo prebuild` has generated. */
import './native/androidProject';
import './native/iosProject';
import './native/sourceSyntax';
