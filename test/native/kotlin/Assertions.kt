package com.countalong.app.widget.core

fun <T> assertEquals(expected: T, actual: T) = check(expected == actual) { "Expected $expected, received $actual" }

inline fun <reified T : Throwable> assertFailsWith(operation: () -> Unit) {
    val exception = runCatching(operation).exceptionOrNull()
    check(exception is T) { "Expected ${T::class.java.name}, received $exception" }
}
