import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';

// Coordinates run from -1 to 1. `energy`, `loudness` and the three state weights run from 0 to 1.
const SHADER_SOURCE = `
uniform float size;
uniform float phase;
uniform float energy;
uniform float listening;
uniform float thinking;
uniform float speaking;
uniform float loudness;
uniform vec4 coreColor;
uniform vec4 glowColor;
uniform vec4 bodyColor;
uniform vec4 lineColor;

const float PI = 3.14159265;
const int ORBIT_COUNT = 4;

vec4 blendOver(vec4 destination, vec3 color, float alpha) {
  float clampedAlpha = clamp(alpha, 0.0, 1.0);
  return vec4(color, 1.0) * clampedAlpha + destination * (1.0 - clampedAlpha);
}

vec2 rotatePoint(vec2 point, float angle) {
  return mat2(cos(angle), -sin(angle), sin(angle), cos(angle)) * point;
}

float getGaussian(float offset, float width) {
  return exp(-offset * offset / (width * width));
}

vec3 getSphereColor(vec2 point, float pulse) {
  float radius = min(length(point), 1.0);
  float depth = sqrt(1.0 - radius * radius);
  vec2 warped = rotatePoint(point / (0.55 + depth), thinking * depth * 2.5 + phase * 0.2) * 2.6;
  for (int octave = 1; octave <= 3; octave++) {
    float frequency = float(octave);
    warped += 0.55 / frequency * sin(frequency * 1.3 * warped.yx + phase * vec2(0.7, 0.5) + frequency);
  }
  float filaments = getGaussian(sin(warped.x + warped.y * 0.6), 0.35);
  float rim = pow(1.0 - depth, 1.7);
  float scanLines = 0.93 + 0.07 * sin(point.y * 70.0 - phase * 3.0);
  float glow = getGaussian(radius, 0.36 + 0.3 * energy + 0.14 * pulse) * (0.55 + 0.45 * energy)
    + filaments * (0.08 + 0.24 * energy)
    + rim * (0.45 + 0.55 * energy);
  float core = getGaussian(radius, 0.12 + 0.2 * energy + 0.14 * pulse) * (0.5 + 0.55 * energy)
    + 0.5 * energy * rim * rim
    + 0.16 * getGaussian(length(point - vec2(-0.36, -0.5)), 0.28);
  vec3 color = mix(bodyColor.rgb, glowColor.rgb, min(glow, 1.0) * scanLines);
  return mix(color, coreColor.rgb, min(core, 1.0));
}

// Returns the coverage of the orbits behind the sphere (x) and in front of it (y).
vec2 getOrbitCoverage(vec2 point, float orbitRadius) {
  vec2 coverage = vec2(0.0);
  for (int index = 0; index < ORBIT_COUNT; index++) {
    float offset = float(index);
    vec2 local = rotatePoint(point, offset * PI / float(ORBIT_COUNT) + phase * 0.12 + 0.3);
    vec2 axes = orbitRadius * vec2(1.0, 0.36 + 0.08 * sin(phase * 0.5 + offset * 1.9));
    vec2 unit = local / axes + 0.0001;
    float lineDistance = (length(unit) - 1.0) * length(unit) / length(unit / axes);
    float particleAngle = phase * (0.8 + 0.17 * offset) + offset * 2.4;
    float trail = pow(fract((atan(unit.y, unit.x) - particleAngle) / (2.0 * PI)), 4.0);
    float particleDistance = length(local - axes * vec2(cos(particleAngle), sin(particleAngle)));
    float alpha = getGaussian(lineDistance, 0.007 + 0.004 * trail) * (0.32 + 0.68 * trail)
      + 1.6 * getGaussian(particleDistance, 0.02)
      + 0.3 * getGaussian(particleDistance, 0.055);
    coverage += alpha * (local.y < 0.0 ? vec2(1.0, 0.0) : vec2(0.0, 1.0));
  }
  return coverage;
}

// Returns the coverage of rings that move outwards (direction 1) or inwards (direction -1).
float getRippleCoverage(float radius, float direction) {
  return getGaussian(fract(radius * 5.5 - direction * phase * 0.55) - 0.5, 0.07);
}

half4 main(vec2 position) {
  vec2 point = position / size * 2.0 - 1.0;
  float radius = length(point);
  float pulse = listening * loudness + speaking * abs(sin(phase * 4.1) * cos(phase * 1.7));
  float sphereRadius = 0.46 + 0.04 * energy + 0.01 * sin(phase * 1.6) + 0.05 * pulse;
  float sphereCoverage = 1.0 - smoothstep(sphereRadius - 0.008, sphereRadius + 0.008, radius);
  float edgeFade = 1.0 - smoothstep(0.62, 1.0, radius);
  float halo = exp(-max(radius - sphereRadius, 0.0) * (9.0 - 4.0 * energy));
  float ripples = speaking * getRippleCoverage(radius, 1.0) + listening * getRippleCoverage(radius, -1.0);
  vec2 orbits = getOrbitCoverage(point, 0.58 + 0.22 * energy - 0.09 * thinking) * (0.3 + 0.7 * energy);

  vec4 result = blendOver(vec4(0.0), glowColor.rgb, halo * edgeFade * (0.25 + 0.3 * energy + 0.2 * pulse));
  result = blendOver(result, lineColor.rgb, 0.6 * ripples * edgeFade + orbits.x);
  result = blendOver(result, getSphereColor(point / sphereRadius, pulse), sphereCoverage * 0.96);
  return blendOver(result, mix(lineColor.rgb, coreColor.rgb, sphereCoverage), orbits.y);
}`;

export function compileHologramShader(): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(SHADER_SOURCE);
  if (!effect) {
    throw new Error('SHADER_SOURCE of the hologram does not compile');
  }
  return effect;
}
