/** Runs React Native's Codegen on the TypeScript specs, and compares its output with the native sources. */
import { combineSchemasInFileList } from '@react-native/codegen/lib/cli/combine/combine-js-to-schema';
import { generate } from '@react-native/codegen/lib/generators/RNCodegen';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { codegenConfig } from '../../package.json';
import { IOS_DIRECTORY, KOTLIN_DIRECTORY, listMatches, readText } from './projectFiles';

const KOTLIN_TYPES = { boolean: 'Boolean', double: 'Double' };

const outputDirectory = mkdtempSync(join(tmpdir(), 'peekmark-codegen-'));
const schema = combineSchemasInFileList([codegenConfig.jsSrcsDir]);
const modules = Object.entries(schema.modules).map(([fileName, module]) => ({
  ...module,
  specName: `${fileName}Spec`,
}));

function listModules(platform) {
  return modules.filter(module => !module.excludedPlatforms?.includes(platform));
}

/** Returns the Kotlin signature that overrides each abstract method in `javaSource`. */
function listExpectedKotlinSignatures(javaSource) {
  const convertType = type => KOTLIN_TYPES[type] ?? type;
  return [...javaSource.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(([, returnType, name, parameters]) => {
    const kotlinParameters = parameters.replace(/(\w+) (\w+)/g, (_, type, label) => `${label}: ${convertType(type)}`);
    return `${name}(${kotlinParameters})${returnType === 'void' ? '' : `: ${convertType(returnType)}`}`;
  });
}

function getEmittedEvents(source) {
  return new Set(listMatches(source, /\bemitOn(\w+)/g).map(name => `on${name}`));
}

function getDeclaredEvents(module) {
  return new Set(module.spec.eventEmitters.map(emitter => emitter.name));
}

/** Returns the property names of every object type under the schema node `node`. */
function listObjectKeys(node) {
  if (typeof node !== 'object' || node === null) {
    return [];
  }
  const ownKeys = node.type === 'ObjectTypeAnnotation' ? node.properties.map(property => property.name) : [];
  return [...ownKeys, ...Object.values(node).flatMap(listObjectKeys)];
}

beforeAll(() => {
  const packageName = codegenConfig.android.javaPackageName;
  const options = { libraryName: codegenConfig.name, schema, outputDirectory, packageName, assumeNonnull: false };
  generate(options, { generators: ['modulesAndroid', 'modulesIOS'] });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('the Android application adds the package of its modules', () => {
  expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain('add(PeekmarkPackage())');
});

describe.each(listModules('android'))('$moduleName on Android', module => {
  const packageSource = readText(`${KOTLIN_DIRECTORY}/modules/PeekmarkPackage.kt`);
  const [className] = listMatches(packageSource, new RegExp(`${module.specName}.NAME to ::(\\w+)`, 'g'));
  const source = readText(`${KOTLIN_DIRECTORY}/modules/${className}.kt`);

  test('is registered with a class that extends its spec', () => {
    expect(source).toContain(`import ${codegenConfig.android.javaPackageName}.${module.specName}\n`);
    expect(source).toMatch(new RegExp(`class ${className}\\(.*\\) : ${module.specName}\\(`));
  });

  test('overrides every method with the same arguments', () => {
    const javaSource = readText(`${outputDirectory}/java/app/peekmark/specs/${module.specName}.java`);
    const expectedSignatures = listExpectedKotlinSignatures(javaSource);

    expect(expectedSignatures).toHaveLength(module.spec.methods.length);
    expect(listMatches(source, /override fun (.+?) [{=]/g)).toEqual(expect.arrayContaining(expectedSignatures));
  });

  test('emits the declared events', () => {
    expect(getEmittedEvents(source)).toEqual(getDeclaredEvents(module));
  });

  test('uses the declared object keys', () => {
    expect(new Set(listMatches(source, /"(\w+)"(?: to |\))/g))).toEqual(new Set(listObjectKeys(module)));
  });
});

describe.each(listModules('iOS'))('$moduleName on iOS', module => {
  const className = codegenConfig.ios.modulesProvider[module.moduleName];
  const source = readText(`${IOS_DIRECTORY}/${className}.mm`);

  test('is registered with a class that adopts its spec', () => {
    expect(source).toContain(`#import <${codegenConfig.name}/${codegenConfig.name}.h>`);
    expect(source).toMatch(new RegExp(`@interface ${className} : \\w+ <${module.specName}>`));
    expect(source).toContain(`return @"${module.moduleName}";`);
    expect(source).toContain(`${module.specName}JSI>(params)`);
  });

  test('implements every method with the same arguments', () => {
    const header = readText(`${outputDirectory}/${codegenConfig.name}/${codegenConfig.name}.h`);
    const [protocol] = listMatches(header, new RegExp(`@protocol ${module.specName} (.+?)@end`, 'gs'));
    const expectedSignatures = listMatches(protocol, /^- ([^;]+);/gm);

    expect(expectedSignatures).toHaveLength(module.spec.methods.length);
    expect(listMatches(source, /^- ([^{]+)\n\{/gm)).toEqual(expect.arrayContaining(expectedSignatures));
  });

  test('emits the declared events', () => {
    expect(getEmittedEvents(source)).toEqual(getDeclaredEvents(module));
  });

  test('uses the declared object keys', () => {
    expect(new Set(listMatches(source, /\[@"(\w+)"\]/g))).toEqual(new Set(listObjectKeys(module)));
  });
});
