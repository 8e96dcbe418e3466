import java.lang.reflect.Method
import kotlin.system.exitProcess

/**
 * Runs the tests of each class in [classNames], since the Kotlin distribution ships assertions but
 * no JUnit. A test is a method with spaces in its name, and gets a fresh instance of its class.
 */
fun main(classNames: Array<String>) {
    val tests = classNames.flatMap { className -> listTests(Class.forName(className)) }
    val failureCount = tests.count { test -> !runTest(test) }
    println("${tests.size - failureCount} passed, $failureCount failed")
    exitProcess(if (failureCount == 0) 0 else 1)
}

private fun listTests(testClass: Class<*>): List<Method> {
    val tests = testClass.methods.filter { ' ' in it.name }.sortedBy { it.name }
    check(tests.isNotEmpty()) { "${testClass.name} has no tests" }
    return tests
}

private fun runTest(test: Method): Boolean {
    val error =
        runCatching {
            val instance = test.declaringClass.getConstructor().newInstance()
            (instance as? AutoCloseable).use { test.invoke(instance) }
        }.exceptionOrNull()
    println("${if (error == null) "PASS" else "FAIL"} ${test.declaringClass.simpleName}: ${test.name}")
    // Reflection wraps the test's own exception.
    (error?.cause ?: error)?.printStackTrace()
    return error == null
}
